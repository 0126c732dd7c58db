import { z } from 'zod';
import { defineRoute } from '../../http/define-route.ts';
import { idParamsSchema } from '../../http/field-schemas.ts';
import { getOwnedProfile } from '../profiles/ownership.ts';
import { loadProfileContent } from './profile-content.ts';
import { renderProfilePage } from './render-profile-pages.ts';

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
    async ({ database, config, clock }, { session, params }) => {
      const key = { accountId: session.accountId, profileId: params.id };
      const profile = await getOwnedProfile(database, key);
      const content = await loadProfileContent(database, profile, clock.now());
      return renderProfilePage(config, profile, content, { isPreview: true }).html;
    },
  ),
];
