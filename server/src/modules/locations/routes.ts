import { defineRoute } from '../../http/define-route.ts';
import { idParamsSchema } from '../../http/field-schemas.ts';
import { locationSchema, locationUpdateSchema } from './schemas.ts';
import { getLocation, updateLocation } from './service.ts';

export const locationRoutes = [
  defineRoute(
    {
      operationId: 'getLocation',
      summary: "Get a profile's location; empty and hidden until first updated",
      method: 'get',
      path: '/profiles/{id}/location',
      access: 'account',
      params: idParamsSchema,
      response: { status: 200, schema: locationSchema },
    },
    ({ database }, { session, params }) =>
      getLocation(database, { accountId: session.accountId, profileId: params.id }),
  ),
  defineRoute(
    {
      operationId: 'updateLocation',
      summary: "Change the given fields of a profile's location",
      method: 'patch',
      path: '/profiles/{id}/location',
      access: 'account',
      params: idParamsSchema,
      body: locationUpdateSchema,
      response: { status: 200, schema: locationSchema },
    },
    (context, { session, params, body }) =>
      updateLocation(context, { accountId: session.accountId, profileId: params.id }, body),
  ),
];
