import type * as Api from '@/api/generated';
import { getUploadedImageUrl } from '../images';
import { defineFakeRoute, getOwnedProfile } from '../route';

function setLogoUrl(profile: Api.Profile, logoUrl: string | null): Api.Profile {
  return Object.assign(profile, { logoUrl, updatedAt: new Date().toISOString() });
}

export const logoRoutes = [
  defineFakeRoute<Api.UploadLogoData, Api.UploadLogoResponses>(
    'post',
    '/profiles/{id}/logo',
    200,
    (request) =>
      setLogoUrl(getOwnedProfile(request, request.path.id), getUploadedImageUrl(request.body)),
  ),
  defineFakeRoute<Api.DeleteLogoData, Api.DeleteLogoResponses>(
    'delete',
    '/profiles/{id}/logo',
    200,
    (request) => setLogoUrl(getOwnedProfile(request, request.path.id), null),
  ),
];
