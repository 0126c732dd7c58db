import type * as Api from '@/api/generated';
import { getProfileName } from '@/lib/profiles';
import { defineFakeRoute, getOwnedProfile } from '../route';

const escapeHtml = (text: string) =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

/** An approximation: only the server renders the themed page. */
function renderPage(profile: Api.Profile, links: Api.Link[]): string {
  const anchors = links.map(
    ({ url, title }) => `<a href="${escapeHtml(url)}">${escapeHtml(title)}</a>`,
  );
  return `<!doctype html>
<html lang="en">
<head>
<meta name="viewport" content="width=device-width,initial-scale=1">
<style>
body { margin: 0; padding: 24px; border-top: 72px solid ${profile.accent}; background: white; font-family: system-ui; text-align: center }
p { white-space: pre-wrap }
a { display: block; margin-top: 10px; padding: 16px; border: 1px solid; border-radius: 16px; color: ${profile.accent} }
</style>
</head>
<body>
<h1>${escapeHtml(getProfileName(profile))}</h1>
<p>${escapeHtml(profile.tagline)}</p>
<p>${escapeHtml(profile.bio)}</p>
${anchors.join('\n')}
</body>
</html>`;
}

export const previewRoutes = [
  defineFakeRoute<Api.GetProfilePreviewData, Api.GetProfilePreviewResponses>(
    'get',
    '/profiles/{id}/preview',
    200,
    (request) => {
      const profile = getOwnedProfile(request, request.path.id);
      const links = request.state.links.filter(({ profileId }) => profileId === profile.id);
      return renderPage(profile, links);
    },
  ),
];
