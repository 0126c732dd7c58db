import type * as Api from '@/api/generated';
import { defineFakeRoute, FakeProblem } from '../route';

export const sessionRoutes = [
  defineFakeRoute<Api.ListSessionsData, Api.ListSessionsResponses>(
    'get',
    '/sessions',
    200,
    ({ state, requireSession }) => {
      const currentSession = requireSession();
      const otherSessions = state.sessions
        .filter(
          ({ id, accountId }) => accountId === currentSession.accountId && id !== currentSession.id,
        )
        .sort((first, second) => second.lastActiveAt.localeCompare(first.lastActiveAt));
      return [currentSession, ...otherSessions].map(({ id, deviceName, appId, lastActiveAt }) => ({
        id,
        deviceName,
        appId,
        lastActiveAt,
        current: id === currentSession.id,
      }));
    },
  ),
  defineFakeRoute<Api.RevokeSessionData, Api.RevokeSessionResponses>(
    'delete',
    '/sessions/{id}',
    204,
    ({ state, path, requireSession }) => {
      const currentSession = requireSession();
      const target = state.sessions.find(
        ({ id, accountId }) => id === path.id && accountId === currentSession.accountId,
      );
      if (!target) throw new FakeProblem(404, 'not_found');
      if (target.deviceToken !== currentSession.deviceToken) {
        state.revokedDeviceTokens.add(target.deviceToken);
      }
      state.sessions = state.sessions.filter((session) => session !== target);
    },
  ),
];
