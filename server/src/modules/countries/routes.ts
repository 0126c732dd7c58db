import { z } from 'zod';
import { defineRoute } from '../../http/define-route.ts';
import { countrySchema } from './schemas.ts';
import { listCountries } from './service.ts';

export const countryRoutes = [
  defineRoute(
    {
      operationId: 'listCountries',
      summary: 'List all countries, by English name',
      method: 'get',
      path: '/countries',
      access: 'public',
      response: { status: 200, schema: z.array(countrySchema) },
    },
    listCountries,
  ),
];
