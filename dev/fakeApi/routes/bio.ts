import type * as Api from '@/api/generated';
import { limits, textRules } from '@/api/generated/constants.gen';
import { defineFakeRoute, FakeProblem, getOwnedProfile, parseText } from '../route';
import type { FakeState } from '../state';

const listRevisions = (state: FakeState, profile: Api.Profile) =>
  state.bioRevisionsByProfileId.get(profile.id) ?? [];

export function appendFakeRevision(
  state: FakeState,
  profile: Api.Profile,
  bio: string,
  deviceName: string,
): void {
  const revision = {
    bio,
    bioVersion: profile.bioVersion + 1,
    deviceName,
    savedAt: new Date().toISOString(),
  };
  const revisions = [revision, ...listRevisions(state, profile)].slice(
    0,
    limits.bioRevisionsPerProfile,
  );
  state.bioRevisionsByProfileId.set(profile.id, revisions);
  Object.assign(profile, { bio, bioVersion: revision.bioVersion, updatedAt: revision.savedAt });
}

export const bioRoutes = [
  defineFakeRoute<Api.SaveBioData, Api.SaveBioResponses>(
    'put',
    '/profiles/{id}/bio',
    200,
    (request) => {
      const { state, switches, body } = request;
      const profile = getOwnedProfile(request, request.path.id);
      const bio = parseText('bio', body.bio, textRules.bio);
      if (switches.isConflicting) {
        appendFakeRevision(
          state,
          profile,
          `Version ${profile.bioVersion + 1}, from another device.`,
          'Pixel 9',
        );
      }

      const revisions = listRevisions(state, profile);
      const nextRevision = revisions.find(({ bioVersion }) => bioVersion === body.baseVersion + 1);
      if (bio === profile.bio || bio === nextRevision?.bio) return profile;
      if (body.baseVersion !== profile.bioVersion) {
        throw new FakeProblem(409, 'bio_conflict', { currentRevision: revisions[0] });
      }
      appendFakeRevision(state, profile, bio, request.requireSession().deviceName);
      return profile;
    },
  ),
  defineFakeRoute<Api.ListBioRevisionsData, Api.ListBioRevisionsResponses>(
    'get',
    '/profiles/{id}/bio/revisions',
    200,
    (request) => listRevisions(request.state, getOwnedProfile(request, request.path.id)),
  ),
];
