import { defineRoute } from '../../http/define-route.ts';
import { featureRequestCreationSchema, featureRequestSchema } from './schemas.ts';
import { createFeatureRequest } from './service.ts';

export const featureRequestRoutes = [
  defineRoute(
    {
      operationId: 'createFeatureRequest',
      summary: 'Submit a feature request',
      method: 'post',
      path: '/feature-requests',
      access: 'account',
      body: featureRequestCreationSchema,
      response: { status: 201, schema: featureRequestSchema },
      problems: ['not_found'],
    },
    (context, { session, body }) => createFeatureRequest(context, session.accountId, body),
  ),
];
