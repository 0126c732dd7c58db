import type * as Api from '@/api/generated';
import { textRules } from '@/api/generated/constants.gen';
import { createFieldProblem, defineFakeRoute, getOwnedProfile, parseText } from '../route';
import type { FakeState } from '../state';

// A sample; the server lists all of ISO 3166-1.
const countries: Api.Country[] = [
  { code: 'BR', name: 'Brazil' },
  { code: 'DE', name: 'Germany' },
  { code: 'IN', name: 'India' },
  { code: 'JP', name: 'Japan' },
  { code: 'PT', name: 'Portugal' },
  { code: 'GB', name: 'United Kingdom' },
  { code: 'US', name: 'United States' },
];

const DEFAULT_LEADERBOARD_PREFS: Api.LeaderboardPrefs = {
  showName: false,
  showAvatar: false,
  showBadges: false,
  showActivity: false,
};

function getOrCreateLocation(state: FakeState, profileId: string): Api.Location {
  const storedLocation = state.locations.find((location) => location.profileId === profileId);
  if (storedLocation) return storedLocation;
  const address = { line1: '', city: '', country: '' };
  const location = { profileId, ...address, lat: null, lng: null, showPublic: false };
  state.locations.push(location);
  return location;
}

function parseLocation(location: Api.Location): Api.Location {
  const { line1, city, country, lat, lng } = location;
  if (country !== '' && !countries.some(({ code }) => code === country))
    throw createFieldProblem('country', 'invalid');
  if ((lat === null) !== (lng === null))
    throw createFieldProblem(lat === null ? 'lat' : 'lng', 'required');
  return {
    ...location,
    line1: parseText('line1', line1, textRules.addressLine),
    city: parseText('city', city, textRules.city),
  };
}

const getLeaderboardPrefs = (state: FakeState, accountId: string) =>
  state.leaderboardPrefsByAccountId.get(accountId) ?? DEFAULT_LEADERBOARD_PREFS;

export const privacyRoutes = [
  defineFakeRoute<Api.ListCountriesData, Api.ListCountriesResponses>(
    'get',
    '/countries',
    200,
    () => countries,
  ),
  defineFakeRoute<Api.GetLocationData, Api.GetLocationResponses>(
    'get',
    '/profiles/{id}/location',
    200,
    (request) => getOrCreateLocation(request.state, getOwnedProfile(request, request.path.id).id),
  ),
  defineFakeRoute<Api.UpdateLocationData, Api.UpdateLocationResponses>(
    'patch',
    '/profiles/{id}/location',
    200,
    (request) => {
      const profile = getOwnedProfile(request, request.path.id);
      const location = getOrCreateLocation(request.state, profile.id);
      return Object.assign(location, parseLocation({ ...location, ...request.body }));
    },
  ),
  defineFakeRoute<Api.GetLeaderboardPrefsData, Api.GetLeaderboardPrefsResponses>(
    'get',
    '/account/leaderboard-prefs',
    200,
    ({ state, requireSession }) => getLeaderboardPrefs(state, requireSession().accountId),
  ),
  defineFakeRoute<Api.UpdateLeaderboardPrefsData, Api.UpdateLeaderboardPrefsResponses>(
    'patch',
    '/account/leaderboard-prefs',
    200,
    ({ state, body, requireSession }) => {
      const { accountId } = requireSession();
      const prefs = { ...getLeaderboardPrefs(state, accountId), ...body };
      state.leaderboardPrefsByAccountId.set(accountId, prefs);
      return prefs;
    },
  ),
];
