import { defineRoute } from '../../http/define-route.ts';
import { cancelAccountDeletion, requestAccountDeletion } from './deletion.ts';
import { getLeaderboardPrefs, updateLeaderboardPrefs } from './leaderboard-prefs.ts';
import {
  accountSchema,
  deletionRequestSchema,
  leaderboardPrefsSchema,
  leaderboardPrefsUpdateSchema,
} from './schemas.ts';
import { getAccount } from './service.ts';

export const accountRoutes = [
  defineRoute(
    {
      operationId: 'getAccount',
      summary: 'Get the signed-in account',
      method: 'get',
      path: '/account',
      access: 'session',
      response: { status: 200, schema: accountSchema },
    },
    ({ database }, { session }) => getAccount(database, session.accountId),
  ),
  defineRoute(
    {
      operationId: 'getLeaderboardPrefs',
      summary: "Get the account's leaderboard visibility",
      method: 'get',
      path: '/account/leaderboard-prefs',
      access: 'account',
      response: { status: 200, schema: leaderboardPrefsSchema },
    },
    (context, { session }) => getLeaderboardPrefs(context, session.accountId),
  ),
  defineRoute(
    {
      operationId: 'updateLeaderboardPrefs',
      summary: "Change the given fields of the account's leaderboard visibility",
      method: 'patch',
      path: '/account/leaderboard-prefs',
      access: 'account',
      body: leaderboardPrefsUpdateSchema,
      response: { status: 200, schema: leaderboardPrefsSchema },
    },
    (context, { session, body }) => updateLeaderboardPrefs(context, session.accountId, body),
  ),
  defineRoute(
    {
      operationId: 'requestAccountDeletion',
      summary: 'Unpublish every profile, revoke every session and schedule the purge',
      method: 'post',
      path: '/account/deletion',
      access: 'account',
      body: deletionRequestSchema,
      response: { status: 204 },
    },
    (context, { session }) => requestAccountDeletion(context, session.accountId),
  ),
  defineRoute(
    {
      operationId: 'cancelAccountDeletion',
      summary: 'Cancel the scheduled purge; the profiles stay drafts',
      method: 'delete',
      path: '/account/deletion',
      access: 'session',
      response: { status: 204 },
    },
    (context, { session }) => cancelAccountDeletion(context, session.accountId),
  ),
];
