import { create as createAxios, type AxiosAdapter } from 'axios';
import { ApiError, convertToApiError, getErrorCode } from './errors';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiConnection {
  baseUrl: string;
  /** Replaces the network; the dev entry and the tests pass the fake API. */
  adapter?: AxiosAdapter;
}

interface SessionCallbacks {
  getToken: () => string | undefined;
  onTokenRejected: () => void;
  onDeletionPending: () => void;
}

export function configureApiClient({ baseUrl, adapter }: ApiConnection, session: SessionCallbacks) {
  const instance = createAxios({
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  const getAuthorization = () => {
    const token = session.getToken();
    return token && `Bearer ${token}`;
  };

  instance.interceptors.request.use((config) => {
    // A 401 from /auth/* is about the credentials in its body, never about the session.
    const isSignInRequest = config.url?.startsWith(`${baseUrl}/auth/`);
    if (!isSignInRequest) config.headers.set('Authorization', getAuthorization(), false);
    return config;
  });
  instance.interceptors.response.use((response) => {
    // The result of an earlier session's request must not reach the next account's cache.
    const sentAuthorization = response.config.headers.Authorization;
    if (sentAuthorization && session.getToken() && sentAuthorization !== getAuthorization()) {
      throw new ApiError('unauthenticated');
    }
    return response;
  });
  instance.interceptors.response.use(undefined, (error) => {
    const apiError = convertToApiError(error);
    const sentAuthorization = error?.config?.headers?.Authorization;
    if (sentAuthorization && sentAuthorization === getAuthorization()) {
      if (getErrorCode(apiError) === 'unauthenticated') session.onTokenRejected();
      if (getErrorCode(apiError) === 'account_deletion_pending') session.onDeletionPending();
    }
    throw apiError;
  });
  client.setConfig({ axios: instance, baseURL: baseUrl });
}
