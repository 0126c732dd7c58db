import { z } from 'zod';
import { defineRoute } from '../../http/define-route.ts';
import { policySchema } from './schemas.ts';
import { listPolicies } from './service.ts';

export const policyRoutes = [
  defineRoute(
    {
      operationId: 'listPolicies',
      summary: 'List the latest version of each policy',
      method: 'get',
      path: '/policies',
      access: 'public',
      response: { status: 200, schema: z.array(policySchema) },
    },
    (context) => listPolicies(context),
  ),
];
