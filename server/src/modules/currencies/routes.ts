import { z } from 'zod';
import { defineRoute } from '../../http/define-route.ts';
import { currencySchema } from './schemas.ts';
import { listCurrencies } from './service.ts';

export const currencyRoutes = [
  defineRoute(
    {
      operationId: 'listCurrencies',
      summary: 'List the currencies in circulation, by code',
      method: 'get',
      path: '/currencies',
      access: 'public',
      response: { status: 200, schema: z.array(currencySchema) },
    },
    listCurrencies,
  ),
];
