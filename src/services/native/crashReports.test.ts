// Runs the real JavaScript SDK; only its native module is replaced.
import * as Sentry from '@sentry/react-native';
import { NativeModules } from 'react-native';
import { ApiError } from '@/api';
import { reportError } from '../errorReporter';
import { initializeCrashReports } from './crashReports';

jest.mock('@sentry/react-native', () => {
  // The SDK starts an interval on import, which would keep the process alive.
  jest.useFakeTimers();
  require('react-native').NativeModules.RNSentry = {
    initNativeSdk: jest.fn(async () => true),
    captureEnvelope: jest.fn(async () => true),
    closeNativeSdk: jest.fn(async () => {}),
    addBreadcrumb: jest.fn(),
    setContext: jest.fn(),
    setExtra: jest.fn(),
    setUser: jest.fn(),
    addListener: jest.fn(),
    disableNativeFramesTracking: jest.fn(),
    removeListeners: jest.fn(),
    fetchNativeRelease: async () => ({ id: 'app.awning.mobile', version: '1.0.0', build: '1' }),
    fetchNativeSdkInfo: async () => null,
    fetchModules: async () => null,
    fetchNativeDeviceContexts: async () => ({
      contexts: { device: { name: 'Phone of owner@bakery.example', model: 'Pixel 9' } },
      breadcrumbs: [{ category: 'touch', message: 'Continue as owner@bakery.example' }],
    }),
  };
  return jest.requireActual('@sentry/react-native');
});

const DSN = 'https://key@sentry.example/1';
const nativeSdk = NativeModules.RNSentry;

beforeEach(() => {
  jest.clearAllMocks();
  // As in a release build; in development the SDK asks Metro to symbolicate.
  globalThis.__DEV__ = false;
  // On any other engine the SDK replaces the global Promise.
  globalThis.HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker: jest.fn() };
});

async function captureEnvelope(error) {
  reportError(error);
  await jest.advanceTimersByTimeAsync(1000);
  return Buffer.from(nativeSdk.captureEnvelope.mock.lastCall[0], 'base64').toString();
}

test('without a DSN the SDK does not start', () => {
  initializeCrashReports(undefined);

  expect(nativeSdk.initNativeSdk).not.toHaveBeenCalled();
});

test('a report has no email, code, token, request body or typed text', async () => {
  initializeCrashReports(DSN);
  const body = { email: 'owner@bakery.example', code: 'C004271', bio: 'Fresh bread' };
  Sentry.setUser({ email: body.email });
  Sentry.setExtra('body', body);
  Sentry.setContext('request', { authorization: 'Bearer secret-token' });
  Sentry.addBreadcrumb({ category: 'xhr', data: { url: '/handles/fresh-bread/available' } });
  const cause = new Error(`Unexpected input ${body.bio}`);

  const envelope = await captureEnvelope(new Error(JSON.stringify(body), { cause }));

  expect(envelope).not.toMatch(/bakery|C004271|secret-token|bread/);
});

test('a report keeps the stack trace, the device model and a known message', async () => {
  initializeCrashReports(DSN);

  const envelope = await captureEnvelope(new ApiError('timeout'));

  expect(envelope).toContain('"frames":[{');
  expect(envelope).toContain('Pixel 9');
  expect(envelope).toContain('API request failed with code=timeout');
});

test('the native SDK starts without breadcrumbs, screenshots, replay or tracing', () => {
  initializeCrashReports(DSN);

  const [options] = nativeSdk.initNativeSdk.mock.lastCall;
  expect(options).toMatchObject({
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
  });
  expect(Object.keys(options).filter((name) => name.endsWith('SampleRate'))).toEqual([]);
});

test('a failed delivery neither throws nor logs', async () => {
  initializeCrashReports(DSN);
  nativeSdk.captureEnvelope.mockRejectedValueOnce(new Error('unreachable'));

  await expect(captureEnvelope(new Error('render failed'))).resolves.toContain('"exception"');
});
