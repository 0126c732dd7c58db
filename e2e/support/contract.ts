import { test as baseTest } from '@playwright/test';
import axios, { type AxiosInstance, type CreateAxiosDefaults } from 'axios';
import { createFakeApi, FAKE_API_URL } from '../../dev/fakeApi';
import { createUniqueEmail, createUniqueIpAddress, readLatestCode } from './accounts';

interface Backend {
  /** A client without a token. Clients return error responses instead of throwing. */
  api: AxiosInstance;
  createClient(token: string): AxiosInstance;
  readCode(email: string): Promise<string>;
  signIn(email?: string): Promise<{ api: AxiosInstance; email: string; deviceToken: string }>;
}

function createBackend(defaults: CreateAxiosDefaults, readCode: Backend['readCode']): Backend {
  const createClient = (token?: string) =>
    axios.create({
      ...defaults,
      validateStatus: () => true,
      headers: {
        'X-Forwarded-For': createUniqueIpAddress(),
        Authorization: token && `Bearer ${token}`,
      },
    });
  const api = createClient();
  async function signIn(email = createUniqueEmail()) {
    await api.post('/auth/code', { email });
    const { data } = await api.post('/auth/verify', {
      email,
      code: await readCode(email),
      deviceName: 'Pixel 9',
    });
    return { api: createClient(data.token), email, deviceToken: data.deviceToken };
  }
  return { api, createClient, readCode, signIn };
}

const backendFactories = {
  server: () => createBackend({ baseURL: `${process.env.E2E_PREVIEW_URL}/api/v1` }, readLatestCode),
  fakeApi() {
    const codesByEmail = new Map<string, string>();
    const { adapter } = createFakeApi({
      onCodeSent: (email, code) => codesByEmail.set(email, code),
    });
    return createBackend(
      { baseURL: FAKE_API_URL, adapter },
      async (email) => codesByEmail.get(email) ?? '',
    );
  },
};

/** Runs one scenario against the real server and against dev/fakeApi. */
export function testContract(title: string, runScenario: (backend: Backend) => Promise<void>) {
  for (const [backendName, createNamedBackend] of Object.entries(backendFactories)) {
    baseTest(`${title} (${backendName})`, () => runScenario(createNamedBackend()));
  }
}
