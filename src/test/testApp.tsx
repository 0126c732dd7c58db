import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { renderRouter } from 'expo-router/testing-library';
import { queryClient } from '@/api/queryClient';
import { initializeApp } from '@/initializeApp';
import { useBioDraftStore } from '@/store/bioDrafts';
import { useSessionStore } from '@/store/session';
import { hideToast, useConfirmationStore } from '@/ui';
import { createFakeApi, FAKE_API_URL } from '../../dev/fakeApi';
import { createFakeSession } from '../../dev/fakeApi/routes/auth';
import { appendFakeRevision } from '../../dev/fakeApi/routes/bio';
import { buildFakeProfile } from '../../dev/fakeApi/routes/profiles';
import { createTestServices } from './services';

export const OWNER_EMAIL = 'owner@bakery.example';

jest.useFakeTimers();

/** Advances the fake timers that `renderRouter` installs, and lets pending promises settle. */
export function advanceTime(milliseconds = 50) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export const getButton = (name) => screen.getByRole('button', { name });

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await fireEvent.press(button);
  await advanceTime();
}

export async function enterText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

/** Drops what a process holds in memory; storage stays. */
async function terminateProcess() {
  await cleanup();
  useSessionStore.setState(useSessionStore.getInitialState());
  useBioDraftStore.setState(useBioDraftStore.getInitialState());
  useConfirmationStore.setState(useConfirmationStore.getInitialState());
  hideToast();
  queryClient.clear();
}

afterEach(async () => {
  await advanceTime(1000);
  await terminateProcess();
  await jest.advanceTimersByTimeAsync(1000);
  await AsyncStorage.clear();
});

/** The whole app on dev/fakeApi. Arrange `state`, then call `launch`. */
export function createTestApp({ isSignedIn = true } = {}) {
  const codesByEmail = new Map();
  const fakeApi = createFakeApi({ onCodeSent: (email, code) => codesByEmail.set(email, code) });
  const services = createTestServices(fakeApi);
  const signInResult = createFakeSession(fakeApi.state, {
    email: OWNER_EMAIL,
    deviceName: 'iPhone 17',
  });
  const accountId = signInResult.account.id;
  if (isSignedIn)
    services.sessionStore.write({ token: signInResult.token, accountId, email: OWNER_EMAIL });

  const requests = [];
  const interceptors = [];
  function adapter(config) {
    const request = `${config.method.toUpperCase()} ${config.url.replace(FAKE_API_URL, '')}`;
    requests.push({
      request,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    });
    const interceptor = interceptors.findLast(({ pattern }) => pattern.test(request));
    return interceptor ? interceptor.handle(config) : fakeApi.adapter(config);
  }

  /** `pattern` is tested against "METHOD /path". Returns the function that ends the interception. */
  function interceptRequests(pattern, handle) {
    const interceptor = { pattern, handle };
    interceptors.push(interceptor);
    return () => void interceptors.splice(interceptors.indexOf(interceptor), 1);
  }

  let renderResult;
  async function launch(initialUrl = '/') {
    initializeApp(services, { baseUrl: FAKE_API_URL, adapter });
    renderResult = renderRouter('./app', { initialUrl });
    await renderResult;
    await advanceTime();
    await advanceTime();
  }

  return {
    ...signInResult,
    state: fakeApi.state,
    services,
    launch,
    getPathname: () => renderResult.getPathname(),
    readCode: (email) => codesByEmail.get(email),
    listRequests: (pattern) => requests.filter(({ request }) => pattern.test(request)),

    async restart(initialUrl = '/') {
      await advanceTime(1000);
      await terminateProcess();
      await launch(initialUrl);
    },

    async setSwitches(switches) {
      await act(() => fakeApi.switches.setState(switches));
      await advanceTime();
    },

    addProfile({ bio = '', ...fields } = {}) {
      const creation = { handle: 'rye-and-ember', type: 'business', categoryId: 'bakery' };
      const profile = {
        ...buildFakeProfile(accountId, creation),
        displayName: 'Rye & Ember',
        status: 'live',
        ...fields,
      };
      fakeApi.state.profiles.push(profile);
      if (bio) appendFakeRevision(fakeApi.state, profile, bio, 'iPhone 17');
      return profile;
    },

    /** The requests never reach the API. `code` is ERR_NETWORK or ETIMEDOUT. */
    failRequests: (pattern, code = 'ERR_NETWORK') =>
      interceptRequests(pattern, (config) => Promise.reject(new AxiosError(code, code, config))),

    /** The API handles the requests at once; their responses arrive when the result is called. */
    delayResponses(pattern) {
      const { promise: released, resolve } = Promise.withResolvers();
      const endInterception = interceptRequests(pattern, (config) =>
        fakeApi.adapter(config).finally(() => released),
      );
      return async () => {
        endInterception();
        resolve();
        await advanceTime();
      };
    },
  };
}
