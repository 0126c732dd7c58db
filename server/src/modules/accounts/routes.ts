import { defineRoute } from '../../http/define-route.ts';
import { accountSchema } from './schemas.ts';
import { getAccount } from './service.ts';

export const accountRoutes = [
  defineRoute(
    {
      operationId: 'getAccount',
      summary: 'Get the signed-in account',
      method: 'get',
      path: '/account',
      access: 'session',
      response: { status: 200, schema: accountSchema },
    },
    ({ database }, { session }) => getAccount(database, session.accountId),
  ),
];
