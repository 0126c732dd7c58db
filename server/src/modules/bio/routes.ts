import { z } from 'zod';
import { defineRoute } from '../../http/define-route.ts';
import { idParamsSchema } from '../../http/field-schemas.ts';
import { profileSchema } from '../profiles/schemas.ts';
import { bioRevisionSchema, bioSaveSchema } from './schemas.ts';
import { listBioRevisions, saveBio } from './service.ts';

export const bioRoutes = [
  defineRoute(
    {
      operationId: 'saveBio',
      summary: 'Save the bio on top of baseVersion; repeating a successful save succeeds',
      method: 'put',
      path: '/profiles/{id}/bio',
      access: 'account',
      params: idParamsSchema,
      body: bioSaveSchema,
      response: { status: 200, schema: profileSchema },
      problems: ['bio_conflict'],
    },
    (context, { session, params, body }) =>
      saveBio(
        context,
        { accountId: session.accountId, profileId: params.id },
        { ...body, deviceName: session.deviceName },
      ),
  ),
  defineRoute(
    {
      operationId: 'listBioRevisions',
      summary: 'List the retained versions of the bio, newest first',
      method: 'get',
      path: '/profiles/{id}/bio/revisions',
      access: 'account',
      params: idParamsSchema,
      response: { status: 200, schema: z.array(bioRevisionSchema) },
    },
    ({ database }, { session, params }) =>
      listBioRevisions(database, { accountId: session.accountId, profileId: params.id }),
  ),
];
