import { z } from 'zod';
import { defineRoute } from '../../http/define-route.ts';
import { idParamsSchema } from '../../http/field-schemas.ts';
import {
  handleAvailabilitySchema,
  handleParamsSchema,
  profileCreationSchema,
  profileSchema,
  profileUpdateSchema,
} from './schemas.ts';
import {
  checkHandle,
  createProfile,
  deleteProfile,
  getProfile,
  listProfiles,
  updateProfile,
} from './service.ts';

export const profileRoutes = [
  defineRoute(
    {
      operationId: 'checkHandle',
      summary: 'Check whether a handle is available',
      method: 'get',
      path: '/handles/{handle}/available',
      access: 'account',
      params: handleParamsSchema,
      response: { status: 200, schema: handleAvailabilitySchema },
    },
    (context, { params }) => checkHandle(context, params.handle),
  ),
  defineRoute(
    {
      operationId: 'listProfiles',
      summary: "List the account's profiles, oldest first",
      method: 'get',
      path: '/profiles',
      access: 'account',
      response: { status: 200, schema: z.array(profileSchema) },
    },
    (context, { session }) => listProfiles(context, session.accountId),
  ),
  defineRoute(
    {
      operationId: 'createProfile',
      summary: 'Create a draft profile',
      method: 'post',
      path: '/profiles',
      access: 'account',
      body: profileCreationSchema,
      response: { status: 201, schema: profileSchema },
      problems: ['handle_taken', 'limit_reached', 'not_found'],
    },
    (context, { session, body }) => createProfile(context, session.accountId, body),
  ),
  defineRoute(
    {
      operationId: 'getProfile',
      summary: 'Get a profile',
      method: 'get',
      path: '/profiles/{id}',
      access: 'account',
      params: idParamsSchema,
      response: { status: 200, schema: profileSchema },
    },
    (context, { session, params }) =>
      getProfile(context, { accountId: session.accountId, profileId: params.id }),
  ),
  defineRoute(
    {
      operationId: 'updateProfile',
      summary: 'Change the given fields of a profile; never its bio',
      method: 'patch',
      path: '/profiles/{id}',
      access: 'account',
      params: idParamsSchema,
      body: profileUpdateSchema,
      response: { status: 200, schema: profileSchema },
      problems: ['profile_suspended'],
    },
    (context, { session, params, body }) =>
      updateProfile(context, { accountId: session.accountId, profileId: params.id }, body),
  ),
  defineRoute(
    {
      operationId: 'deleteProfile',
      summary: 'Delete a profile with all of its content',
      method: 'delete',
      path: '/profiles/{id}',
      access: 'account',
      params: idParamsSchema,
      response: { status: 204 },
    },
    (context, { session, params }) =>
      deleteProfile(context, { accountId: session.accountId, profileId: params.id }),
  ),
];
