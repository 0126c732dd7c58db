import { Platform } from 'react-native';
import { getDeviceName } from './deviceName';

const mockDevice = { deviceName: null, modelName: null };
jest.mock('expo-device', () => ({
  __esModule: true,
  get deviceName() {
    return mockDevice.deviceName;
  },
  get modelName() {
    return mockDevice.modelName;
  },
}));

test('the name is the one that the owner recognizes', () => {
  const { expectedName, ...names } = Platform.select({
    ios: { deviceName: 'iPhone', modelName: 'iPhone 17 Pro', expectedName: 'iPhone 17 Pro' },
    android: { deviceName: 'Galaxy S24', modelName: 'SM-S921B', expectedName: 'Galaxy S24' },
  });
  Object.assign(mockDevice, names);

  expect(getDeviceName()).toBe(expectedName);
});

test('an empty deviceName falls back to modelName', () => {
  Object.assign(mockDevice, { deviceName: '', modelName: 'Pixel 9' });

  expect(getDeviceName()).toBe('Pixel 9');
});
