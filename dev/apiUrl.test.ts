import Constants from 'expo-constants';
import { getDevApiUrl } from './apiUrl';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));

test('in Expo Go the server is on the host of the manifest', () => {
  Constants.expoConfig = { hostUri: '192.168.1.20:8081' };

  expect(getDevApiUrl()).toBe('http://192.168.1.20:3000/api/v1');
});

test('in a debug build, whose manifest has no host, the server is on the host of the bundle', () => {
  Constants.expoConfig = {};
  globalThis.location = new URL('http://10.0.2.2:8081');

  expect(getDevApiUrl()).toBe('http://10.0.2.2:3000/api/v1');
});
