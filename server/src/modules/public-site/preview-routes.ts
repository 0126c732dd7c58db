import { z } from 'zod';
import { defineRoute } from '../../http/define-route.ts';
import { idParamsSchema } from '../../http/field-schemas.ts';
import { createNotFoundError } from '../../http/problem.ts';
import { getOwnedProfile } from '../profiles/ownership.ts';
import { loadProfilePage } from './load-page.ts';
import { sendDocument } from './send-document.ts';

export const previewRoutes = [
  defineRoute(
    {
      operationId: 'getProfilePreview',
      summary: 'Render the public page for its owner, drafts included; it records no events',
      method: 'get',
      path: '/profiles/{id}/preview',
      access: 'account',
      params: idParamsSchema,
      response: { status: 200, contentType: 'text/html', schema: z.string() },
    },
    async (context, { session, params, response }) => {
      const key = { accountId: session.accountId, profileId: params.id };
      const profile = await getOwnedProfile(context.database, key);
      const document = await context.documentCache.getDocument(
        `preview/${profile.contentVersion}`,
        () => loadProfilePage(context, profile, { isPreview: true }),
      );
      if (!document) throw createNotFoundError('profile', profile.id);
      sendDocument(response, document, 'no-store');
    },
  ),
];
