import type * as Api from '@/api/generated';
import { limits, patterns, textRules } from '@/api/generated/constants.gen';
import {
  createFieldProblem,
  defineFakeRoute,
  FakeProblem,
  getOwnedProfile,
  parseText,
} from '../route';
import { generateId } from '../state';

const reservedHandles = ['admin', 'api', 'awning', 'health', 'media', 'policies', 'redirect'];

const buildPublicUrl = (handle: string) => `https://awning.example/${handle}`;

function findHandleViolation(handle: string) {
  const hasValidLength =
    handle.length >= limits.handleMinLength && handle.length <= limits.handleMaxLength;
  if (!hasValidLength || !new RegExp(patterns.slug).test(handle)) return 'invalid';
  return reservedHandles.includes(handle) ? 'reserved' : null;
}

export function buildFakeProfile(ownerId: string, creation: Api.ProfileCreation): Api.Profile {
  const now = new Date().toISOString();
  return {
    id: generateId(),
    ...creation,
    ownerId,
    publicUrl: buildPublicUrl(creation.handle),
    displayName: '',
    tagline: '',
    logoUrl: null,
    bio: '',
    bioVersion: 0,
    status: 'draft',
    theme: 'light',
    accent: '#1C44C4',
    buttonShape: 'rounded',
    createdAt: now,
    updatedAt: now,
  };
}

export const profileRoutes = [
  defineFakeRoute<Api.CheckHandleData, Api.CheckHandleResponses>(
    'get',
    '/handles/{handle}/available',
    200,
    ({ state, path, requireSession }) => {
      requireSession();
      const handle = path.handle.toLowerCase();
      const isTaken = state.profiles.some((profile) => profile.handle === handle);
      const reason = findHandleViolation(handle) ?? (isTaken ? 'taken' : null);
      return {
        available: !reason,
        reason,
        publicUrl: reason === 'invalid' ? null : buildPublicUrl(handle),
      };
    },
  ),
  defineFakeRoute<Api.ListProfilesData, Api.ListProfilesResponses>(
    'get',
    '/profiles',
    200,
    ({ state, requireSession }) => {
      const { accountId } = requireSession();
      return state.profiles.filter(({ ownerId }) => ownerId === accountId);
    },
  ),
  defineFakeRoute<Api.CreateProfileData, Api.CreateProfileResponses>(
    'post',
    '/profiles',
    201,
    ({ state, switches, body, requireSession }) => {
      const { accountId } = requireSession();
      const violation = findHandleViolation(body.handle);
      if (violation) throw createFieldProblem('handle', violation);
      if (switches.isConflicting)
        state.profiles.push(buildFakeProfile(generateId(), { ...body, id: generateId() }));

      const otherProfiles = state.profiles.filter(({ id }) => id !== body.id);
      if (otherProfiles.some(({ handle }) => handle === body.handle))
        throw new FakeProblem(409, 'handle_taken');
      const limit = limits.profilesPerAccount;
      if (otherProfiles.filter(({ ownerId }) => ownerId === accountId).length >= limit) {
        throw new FakeProblem(409, 'limit_reached', { limit });
      }
      const profile = buildFakeProfile(accountId, body);
      state.profiles = [...otherProfiles, profile];
      return profile;
    },
  ),
  defineFakeRoute<Api.GetProfileData, Api.GetProfileResponses>(
    'get',
    '/profiles/{id}',
    200,
    (request) => getOwnedProfile(request, request.path.id),
  ),
  defineFakeRoute<Api.UpdateProfileData, Api.UpdateProfileResponses>(
    'patch',
    '/profiles/{id}',
    200,
    (request) => {
      const profile = getOwnedProfile(request, request.path.id);
      const updated = { ...profile, ...request.body };
      const displayName = parseText('displayName', updated.displayName, textRules.displayName);
      const tagline = parseText('tagline', updated.tagline, textRules.tagline);
      if (updated.status === 'live' && !displayName)
        throw createFieldProblem('displayName', 'required');
      return Object.assign(profile, updated, {
        displayName,
        tagline,
        updatedAt: new Date().toISOString(),
      });
    },
  ),
  defineFakeRoute<Api.DeleteProfileData, Api.DeleteProfileResponses>(
    'delete',
    '/profiles/{id}',
    204,
    (request) => {
      const profile = getOwnedProfile(request, request.path.id);
      request.state.profiles = request.state.profiles.filter(({ id }) => id !== profile.id);
    },
  ),
];
