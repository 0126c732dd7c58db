import { defineRoute } from '../../http/define-route.ts';
import { idParamsSchema } from '../../http/field-schemas.ts';
import { analyticsQuerySchema, analyticsSchema } from './schemas.ts';
import { getAnalytics } from './service.ts';

export const analyticsRoutes = [
  defineRoute(
    {
      operationId: 'getAnalytics',
      summary: 'Count the views or clicks of a range that ends today in timeZone',
      method: 'get',
      path: '/profiles/{id}/analytics',
      access: 'account',
      params: idParamsSchema,
      query: analyticsQuerySchema,
      response: { status: 200, schema: analyticsSchema },
    },
    (context, { session, params, query }) =>
      getAnalytics(context, { accountId: session.accountId, profileId: params.id }, query),
  ),
];
