import type * as Api from '@/api/generated';
import { limits, patterns } from '@/api/generated/constants.gen';
import { createFieldProblem, defineFakeRoute, FakeProblem, type FakeContext } from '../route';
import { generateId, type FakeState } from '../state';

function parseEmail(text: string): string {
  const email = text.trim().toLowerCase();
  if (!new RegExp(patterns.email).test(email)) throw createFieldProblem('email', 'invalid');
  return email;
}

export function findFakeOrganisation(state: FakeState, email: string) {
  return state.organisations.find(({ domain }) => email.endsWith(`@${domain}`));
}

export function getFakeAccount(state: FakeState, accountId: string): Api.Account {
  const account = state.accounts.find(({ id }) => id === accountId);
  if (!account) throw new FakeProblem(401, 'unauthenticated');
  return account;
}

function upsertAccount(state: FakeState, email: string): Api.Account {
  const existingAccount = state.accounts.find((account) => account.email === email);
  if (existingAccount) return existingAccount;
  const createdAt = new Date().toISOString();
  const account = {
    id: generateId(),
    email,
    createdAt,
    orgId: findFakeOrganisation(state, email)?.id ?? null,
    deletionRequestedAt: null,
    purgeAt: null,
  };
  state.accounts.push(account);
  return account;
}

export function createFakeSession(
  state: FakeState,
  {
    email,
    deviceName = 'Unknown device',
    appId = 'awning',
    deviceToken = generateId(),
  }: Omit<Api.CodeVerification, 'code'> & { deviceToken?: string },
): Api.SignInResult {
  const account = upsertAccount(state, email);
  const token = generateId();
  const lastActiveAt = new Date().toISOString();
  state.sessions.push({
    id: generateId(),
    accountId: account.id,
    token,
    deviceToken,
    deviceName,
    appId,
    lastActiveAt,
  });
  return { token, deviceToken, account };
}

function redeemCode(state: FakeState, email: string, code: string): void {
  const storedCode = state.codesByEmail.get(email);
  if (!storedCode || Date.now() >= storedCode.sentAt + limits.codeLifetimeSeconds * 1000) {
    throw new FakeProblem(410, 'code_expired');
  }
  if (storedCode.code === code && storedCode.failedAttemptCount < limits.codeMaxAttempts) {
    state.codesByEmail.delete(email);
    return;
  }
  storedCode.failedAttemptCount += 1;
  const attemptsRemaining = limits.codeMaxAttempts - storedCode.failedAttemptCount;
  throw attemptsRemaining > 0
    ? new FakeProblem(400, 'code_invalid', { attemptsRemaining })
    : new FakeProblem(429, 'too_many_attempts');
}

/** Throws 401 unless `deviceToken` is unrevoked and a session of its device is active. */
function getDeviceSession({ state, switches }: FakeContext, deviceToken: string) {
  const session = state.sessions.findLast((candidate) => candidate.deviceToken === deviceToken);
  if (!session || state.revokedDeviceTokens.has(deviceToken) || switches.isUnauthorized) {
    throw new FakeProblem(401, 'unauthenticated');
  }
  return session;
}

export const authRoutes = [
  defineFakeRoute<Api.RequestCodeData, Api.RequestCodeResponses>(
    'post',
    '/auth/code',
    204,
    ({ state, body, onCodeSent }) => {
      const email = parseEmail(body.email);
      const lastSentAt = state.codesByEmail.get(email)?.sentAt ?? 0;
      if (Date.now() < lastSentAt + limits.codeResendSeconds * 1000) return;
      const code = Math.random().toFixed(limits.codeLength).slice(2);
      state.codesByEmail.set(email, { code, sentAt: Date.now(), failedAttemptCount: 0 });
      onCodeSent(email, code);
    },
  ),
  defineFakeRoute<Api.VerifyCodeData, Api.VerifyCodeResponses>(
    'post',
    '/auth/verify',
    200,
    ({ state, body }) => {
      const email = parseEmail(body.email);
      redeemCode(state, email, body.code);
      return createFakeSession(state, { ...body, email });
    },
  ),
  defineFakeRoute<Api.SignInWithDeviceData, Api.SignInWithDeviceResponses>(
    'post',
    '/auth/device',
    200,
    (request) => {
      const { state, body } = request;
      const { accountId, deviceName } = getDeviceSession(request, body.deviceToken);
      state.sessions = state.sessions.filter(
        ({ deviceToken, appId }) => deviceToken !== body.deviceToken || appId !== body.appId,
      );
      const { email } = getFakeAccount(state, accountId);
      return createFakeSession(state, { deviceName, ...body, email });
    },
  ),
  defineFakeRoute<Api.GetDeviceStatusData, Api.GetDeviceStatusResponses>(
    'post',
    '/auth/device/status',
    200,
    (request) => {
      const { accountId } = getDeviceSession(request, request.body.deviceToken);
      return { email: getFakeAccount(request.state, accountId).email };
    },
  ),
  defineFakeRoute<Api.LogOutData, Api.LogOutResponses>(
    'post',
    '/logout',
    204,
    ({ state, body, requireSession }) => {
      const session = requireSession({ isDeletionPendingAllowed: true });
      state.sessions = state.sessions.filter(({ id, accountId }) =>
        body.scope === 'all' ? accountId !== session.accountId : id !== session.id,
      );
    },
  ),
];
