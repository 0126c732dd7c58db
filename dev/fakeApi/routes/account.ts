import dayjs from 'dayjs';
import type * as Api from '@/api/generated';
import { limits } from '@/api/generated/constants.gen';
import { createFieldProblem, defineFakeRoute, FakeProblem } from '../route';
import { findFakeOrganisation, getFakeAccount } from './auth';

export function scheduleFakeDeletion(account: Api.Account): void {
  account.deletionRequestedAt = dayjs().toISOString();
  account.purgeAt = dayjs().add(limits.accountPurgeDays, 'day').toISOString();
}

export const accountRoutes = [
  defineFakeRoute<Api.GetAccountData, Api.GetAccountResponses>(
    'get',
    '/account',
    200,
    ({ state, requireSession }) =>
      getFakeAccount(state, requireSession({ isDeletionPendingAllowed: true }).accountId),
  ),
  defineFakeRoute<Api.GetOrganisationData, Api.GetOrganisationResponses>(
    'get',
    '/account/organisation',
    200,
    ({ state, requireSession }) => {
      const { email } = getFakeAccount(state, requireSession().accountId);
      const organisation = findFakeOrganisation(state, email);
      if (!organisation) throw new FakeProblem(404, 'not_found');
      return organisation;
    },
  ),
  defineFakeRoute<Api.RequestAccountDeletionData, Api.RequestAccountDeletionResponses>(
    'post',
    '/account/deletion',
    204,
    ({ state, body, requireSession }) => {
      const { accountId } = requireSession();
      if (body.confirmation.trim().toUpperCase() !== 'DELETE') {
        throw createFieldProblem('confirmation', 'invalid');
      }
      scheduleFakeDeletion(getFakeAccount(state, accountId));
      for (const profile of state.profiles) {
        if (profile.ownerId === accountId) profile.status = 'draft';
      }
      state.sessions = state.sessions.filter((session) => session.accountId !== accountId);
    },
  ),
  defineFakeRoute<Api.CancelAccountDeletionData, Api.CancelAccountDeletionResponses>(
    'delete',
    '/account/deletion',
    204,
    ({ state, requireSession }) => {
      const { accountId } = requireSession({ isDeletionPendingAllowed: true });
      const account = getFakeAccount(state, accountId);
      account.deletionRequestedAt = null;
      account.purgeAt = null;
    },
  ),
];
