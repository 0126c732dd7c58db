import { z } from 'zod';
import { defineRoute } from '../../http/define-route.ts';
import { idParamsSchema } from '../../http/field-schemas.ts';
import { listOrderSchema } from '../profile-lists/schemas.ts';
import { pageCreationSchema, pageSchema, pageUpdateSchema } from './schemas.ts';
import { createPage, deletePage, listPages, reorderPages, updatePage } from './service.ts';

export const pageRoutes = [
  defineRoute(
    {
      operationId: 'listPages',
      summary: "List a profile's pages by position",
      method: 'get',
      path: '/profiles/{id}/pages',
      access: 'account',
      params: idParamsSchema,
      response: { status: 200, schema: z.array(pageSchema) },
    },
    (context, { session, params }) =>
      listPages(context, { accountId: session.accountId, profileId: params.id }),
  ),
  defineRoute(
    {
      operationId: 'createPage',
      summary: 'Append a page to a profile',
      method: 'post',
      path: '/profiles/{id}/pages',
      access: 'account',
      params: idParamsSchema,
      body: pageCreationSchema,
      response: { status: 201, schema: pageSchema },
      problems: ['limit_reached', 'slug_taken'],
    },
    (context, { session, params, body }) =>
      createPage(context, { accountId: session.accountId, profileId: params.id }, body),
  ),
  defineRoute(
    {
      operationId: 'reorderPages',
      summary: "Reorder all of a profile's pages",
      method: 'put',
      path: '/profiles/{id}/pages/order',
      access: 'account',
      params: idParamsSchema,
      body: listOrderSchema,
      response: { status: 200, schema: z.array(pageSchema) },
      problems: ['order_stale'],
    },
    (context, { session, params, body }) =>
      reorderPages(
        context,
        { accountId: session.accountId, profileId: params.id },
        body.orderedIds,
      ),
  ),
  defineRoute(
    {
      operationId: 'updatePage',
      summary: 'Change the given fields of a page',
      method: 'patch',
      path: '/pages/{id}',
      access: 'account',
      params: idParamsSchema,
      body: pageUpdateSchema,
      response: { status: 200, schema: pageSchema },
      problems: ['slug_taken'],
    },
    (context, { session, params, body }) =>
      updatePage(context, { accountId: session.accountId, id: params.id }, body),
  ),
  defineRoute(
    {
      operationId: 'deletePage',
      summary: 'Delete a page',
      method: 'delete',
      path: '/pages/{id}',
      access: 'account',
      params: idParamsSchema,
      response: { status: 204 },
    },
    (context, { session, params }) =>
      deletePage(context, { accountId: session.accountId, id: params.id }),
  ),
];
