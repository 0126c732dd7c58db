import { defineRoute } from '../../http/define-route.ts';
import { idParamsSchema } from '../../http/field-schemas.ts';
import { profileSchema } from '../profiles/schemas.ts';
import { replaceLogo } from './logo.ts';

export const logoRoutes = [
  defineRoute(
    {
      operationId: 'uploadLogo',
      summary: "Replace a profile's logo with a JPEG, PNG or WebP",
      method: 'post',
      path: '/profiles/{id}/logo',
      access: 'account',
      params: idParamsSchema,
      upload: true,
      response: { status: 200, schema: profileSchema },
    },
    (context, { session, params, file }) =>
      replaceLogo(context, { accountId: session.accountId, profileId: params.id }, file),
  ),
  defineRoute(
    {
      operationId: 'deleteLogo',
      summary: "Remove a profile's logo",
      method: 'delete',
      path: '/profiles/{id}/logo',
      access: 'account',
      params: idParamsSchema,
      response: { status: 200, schema: profileSchema },
    },
    (context, { session, params }) =>
      replaceLogo(context, { accountId: session.accountId, profileId: params.id }, null),
  ),
];
