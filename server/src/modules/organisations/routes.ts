import { defineRoute } from '../../http/define-route.ts';
import { organisationSchema } from './schemas.ts';
import { getOrganisation } from './service.ts';

export const organisationRoutes = [
  defineRoute(
    {
      operationId: 'getOrganisation',
      summary: "Get the organisation whose domain equals that of the account's email",
      method: 'get',
      path: '/account/organisation',
      access: 'account',
      response: { status: 200, schema: organisationSchema },
      problems: ['not_found'],
    },
    (context, { session }) => getOrganisation(context, session.accountId),
  ),
];
