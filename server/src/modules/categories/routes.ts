import { z } from 'zod';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { categories } from '../../db/schema/index.ts';
import { defineRoute } from '../../http/define-route.ts';

const categorySchema = z
  .object({ id: z.string(), name: z.string(), parentId: z.string().nullable() })
  .meta({ id: 'Category' });

const getCategoriesQuery = definePreparedQuery((executor) =>
  executor.select().from(categories).orderBy(categories.name).prepare('select_categories'),
);

export const categoryRoutes = [
  defineRoute(
    {
      operationId: 'listCategories',
      summary: 'List the business categories and their parents, by name',
      method: 'get',
      path: '/categories',
      access: 'public',
      response: { status: 200, schema: z.array(categorySchema) },
    },
    ({ database }) => getCategoriesQuery(database).execute(),
  ),
];
