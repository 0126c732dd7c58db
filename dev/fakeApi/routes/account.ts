import type * as Api from '@/api/generated';
import { defineFakeRoute, FakeProblem } from '../route';

export const accountRoutes = [
  defineFakeRoute<Api.GetAccountData, Api.GetAccountResponses>(
    'get',
    '/account',
    200,
    ({ state, requireSession }) => {
      const { accountId } = requireSession({ isDeletionPendingAllowed: true });
      const account = state.accounts.find(({ id }) => id === accountId);
      if (!account) throw new FakeProblem(401, 'unauthenticated');
      return account;
    },
  ),
];
