import { screen } from '@testing-library/react-native';
import * as ExpoLocation from 'expo-location';
import { Linking } from 'react-native';
import { openPrivacy } from '@/test/privacy';
import { advanceTime, pressButton } from '@/test/testApp';
import { POSITION_TIMEOUT_MS } from './readCurrentCoordinates';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const MANUAL_ENTRY_NOTE = 'You can type your address above instead.';

beforeEach(() => {
  ExpoLocation.hasServicesEnabledAsync.mockReset().mockResolvedValue(true);
  ExpoLocation.requestForegroundPermissionsAsync
    .mockReset()
    .mockResolvedValue({ status: 'granted', canAskAgain: true });
  ExpoLocation.getCurrentPositionAsync
    .mockReset()
    .mockResolvedValue({ coords: { latitude: 41.14961, longitude: -8.61099 } });
});

test('opening the screen does not ask for the permission', async () => {
  await openPrivacy();

  expect(ExpoLocation.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('the button stores the coordinates only', async () => {
  const { app } = await openPrivacy();

  await pressButton('Set from current location');

  expect(app.listRequests(/PATCH/).map(({ body }) => body)).toEqual([
    { lat: 41.14961, lng: -8.61099 },
  ]);
  expect(screen.getByText('41.1496, -8.6110')).toBeOnTheScreen();
});

test('stored coordinates are deleted after a confirmation', async () => {
  const { location } = await openPrivacy({ lat: 0, lng: 0 });

  await pressButton('Delete coordinates');
  await pressButton('Delete');

  expect(location).toMatchObject({ lat: null, lng: null });
});

test.each([
  [
    'Location access was declined',
    () =>
      ExpoLocation.requestForegroundPermissionsAsync.mockResolvedValue({
        status: 'denied',
        canAskAgain: true,
      }),
  ],
  [
    'Location is turned off on this phone',
    () => ExpoLocation.hasServicesEnabledAsync.mockResolvedValue(false),
  ],
  [
    'Finding your location took too long',
    () => ExpoLocation.getCurrentPositionAsync.mockReturnValue(new Promise(() => {})),
  ],
  [
    "Your location couldn't be found",
    () => ExpoLocation.getCurrentPositionAsync.mockRejectedValue(new Error('No position')),
  ],
])('"%s" appears with the manual-entry note', async (expectedTitle, arrangeFailure) => {
  await openPrivacy();
  arrangeFailure();

  await pressButton('Set from current location');
  await advanceTime(POSITION_TIMEOUT_MS);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByText(MANUAL_ENTRY_NOTE)).toBeOnTheScreen();
  expect(screen.queryByText('Open Settings')).not.toBeOnTheScreen();
});

test('Open Settings is offered when the system will not ask again', async () => {
  await openPrivacy();
  ExpoLocation.requestForegroundPermissionsAsync.mockResolvedValue({
    status: 'denied',
    canAskAgain: false,
  });

  await pressButton('Set from current location');
  await pressButton('Open Settings');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
