import { z } from 'zod';
import { defineRoute } from '../../http/define-route.ts';
import { idParamsSchema } from '../../http/field-schemas.ts';
import { sessionSummarySchema } from './schemas.ts';
import { listSessions, revokeSession } from './service.ts';

export const sessionRoutes = [
  defineRoute(
    {
      operationId: 'listSessions',
      summary: "List the account's active sessions: the current one, then by last activity",
      method: 'get',
      path: '/sessions',
      access: 'account',
      response: { status: 200, schema: z.array(sessionSummarySchema) },
    },
    (context, { session }) => listSessions(context, session),
  ),
  defineRoute(
    {
      operationId: 'revokeSession',
      summary: 'Revoke a session, and its device token if it is on another device',
      method: 'delete',
      path: '/sessions/{id}',
      access: 'account',
      params: idParamsSchema,
      response: { status: 204 },
    },
    (context, { session, params }) => revokeSession(context, session, params.id),
  ),
];
