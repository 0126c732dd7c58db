import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import { createStore } from 'zustand/vanilla';
import { FakeProblem, type FakeContext, type FakeRequest } from './route';
import { fakeRoutes } from './routes';
import { createFakeState, type FakeSwitches } from './state';

export const FAKE_API_URL = 'https://awning.example/api/v1';

function matchRoute(method: string | undefined, pathname: string) {
  for (const route of fakeRoutes) {
    const match = new RegExp(`^${route.url.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(pathname);
    if (match && route.method === method) return { route, path: { ...match.groups } };
  }
  throw new FakeProblem(404, 'not_found');
}

function createSessionGuard(
  { state, switches }: FakeContext,
  authorization: unknown,
): FakeRequest['requireSession'] {
  return (options) => {
    const session = state.sessions.find(({ token }) => authorization === `Bearer ${token}`);
    if (!session || switches.isUnauthorized) throw new FakeProblem(401, 'unauthenticated');
    const account = state.accounts.find(({ id }) => id === session.accountId);
    if (account?.deletionRequestedAt && !options?.isDeletionPendingAllowed) {
      throw new FakeProblem(403, 'account_deletion_pending');
    }
    return session;
  };
}

function executeRequest(context: FakeContext, config: InternalAxiosRequestConfig) {
  const [pathname = '', search] = (config.url ?? '').replace(FAKE_API_URL, '').split('?');
  try {
    const { route, path } = matchRoute(config.method, pathname);
    const result = route.handleRequest({
      ...context,
      path,
      query: Object.fromEntries(new URLSearchParams(search)),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      requireSession: createSessionGuard(context, config.headers.Authorization),
    });
    // Serialised as on the network, so the app never shares an object with the state.
    return { status: route.status, data: route.status === 204 ? '' : JSON.stringify(result) };
  } catch (error) {
    if (!(error instanceof FakeProblem)) throw error;
    return { status: error.problem.status, data: JSON.stringify(error.problem) };
  }
}

/** The API in memory, as an axios adapter. */
export function createFakeApi({ onCodeSent }: Pick<FakeContext, 'onCodeSent'>) {
  const state = createFakeState();
  const switches = createStore<FakeSwitches>(() => ({
    latencyMs: 0,
    isOffline: false,
    isUnauthorized: false,
    isConflicting: false,
  }));

  const adapter: AxiosAdapter = async (config) => {
    const { latencyMs, isOffline } = switches.getState();
    if (isOffline) throw new AxiosError('The fake API is offline', AxiosError.ERR_NETWORK, config);
    const result = executeRequest({ state, switches: switches.getState(), onCodeSent }, config);
    if (latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, latencyMs));
    const response = { ...result, statusText: '', headers: {}, config };
    if (config.validateStatus?.(result.status)) return response;
    throw new AxiosError(
      `Status ${result.status}`,
      AxiosError.ERR_BAD_REQUEST,
      config,
      null,
      response,
    );
  };

  function subscribeToConnectivity(listener: (isOnline: boolean) => void) {
    listener(!switches.getState().isOffline);
    return switches.subscribe(({ isOffline }) => listener(!isOffline));
  }

  return { state, switches, adapter, subscribeToConnectivity };
}

export type FakeApi = ReturnType<typeof createFakeApi>;
