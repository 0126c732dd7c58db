import { fireEvent, screen } from '@testing-library/react-native';
import * as ExpoLocation from 'expo-location';
import { Linking } from 'react-native';
import { addSampleContent } from '@/test/sampleContent';
import { advanceTime, createTestApp, enterText, getButton, pressButton } from '@/test/testApp';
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

async function openPrivacy(locationFields = {}) {
  const app = createTestApp();
  const profile = app.addProfile();
  addSampleContent(app.state, profile);
  const location = Object.assign(app.state.locations[0], { showPublic: false }, locationFields);
  await app.launch(`/profiles/${profile.id}/privacy`);
  return { app, location };
}

const getSwitch = (title) => screen.getByRole('switch', { name: new RegExp(`^${title}`) });
const listPatchBodies = (app) => app.listRequests(/PATCH/).map(({ body }) => body);

async function pressSwitch(title) {
  await fireEvent.press(getSwitch(title));
  await advanceTime();
}

describe('switches', () => {
  test.each([
    ['Show my address', 'showPublic'],
    ['Show my name', 'showName'],
    ['Show my avatar', 'showAvatar'],
    ['Show my badges', 'showBadges'],
    ['Show my activity', 'showActivity'],
  ])('"%s" sends only %s', async (title, field) => {
    const { app } = await openPrivacy();

    await pressSwitch(title);

    expect(listPatchBodies(app)).toEqual([{ [field]: true }]);
    expect(getSwitch(title)).toBeChecked();
  });

  test('a switch changes before the response arrives', async () => {
    const { app } = await openPrivacy();
    const releaseResponses = app.delayResponses(/PATCH/);

    await pressSwitch('Show my address');

    expect(getSwitch('Show my address')).toBeChecked();
    await releaseResponses();
  });

  test('the last of two quick taps is saved', async () => {
    const { app, location } = await openPrivacy();
    const releaseResponses = app.delayResponses(/PATCH/);

    await pressSwitch('Show my address');
    await pressSwitch('Show my address');
    await releaseResponses();

    expect(listPatchBodies(app)).toEqual([{ showPublic: true }, { showPublic: false }]);
    expect(location.showPublic).toBe(false);
    expect(getSwitch('Show my address')).not.toBeChecked();
  });

  test('a failed change is reverted and reported', async () => {
    const { app } = await openPrivacy({ showPublic: true });
    app.failRequests(/PATCH/);

    await pressSwitch('Show my address');

    expect(getSwitch('Show my address')).toBeChecked();
    expect(screen.getByText(/“Show my address” wasn't changed/)).toBeOnTheScreen();
  });

  test('a switch keeps the unsaved address', async () => {
    await openPrivacy();
    await enterText('City', 'Braga');

    await pressSwitch('Show my address');

    expect(screen.getByLabelText('City')).toHaveDisplayValue('Braga');
    expect(getButton('Save')).toBeEnabled();
  });
});

describe('address', () => {
  test('Save sends only the changed fields', async () => {
    const { app } = await openPrivacy();

    await enterText('City', 'Bristol');
    await pressButton('Country, Portugal');
    await enterText('Search countries', 'kingdom');
    await fireEvent.press(screen.getByRole('radio', { name: /^United Kingdom/ }));
    await advanceTime(1000);
    await pressButton('Save');

    expect(listPatchBodies(app)).toEqual([{ city: 'Bristol', country: 'GB' }]);
  });

  test('after a save the form shows the stored text and has no changes', async () => {
    await openPrivacy();

    await enterText('City', '  Braga ');
    await pressButton('Save');

    expect(screen.getByLabelText('City')).toHaveDisplayValue('Braga');
    expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
  });

  test("another device's change does not replace an edited field", async () => {
    const { location } = await openPrivacy();
    await enterText('City', 'Braga');
    Object.assign(location, { line1: '1 New Street', city: 'Lisbon' });

    await pressSwitch('Show my address');

    expect(screen.getByLabelText('Street')).toHaveDisplayValue('1 New Street');
    expect(screen.getByLabelText('City')).toHaveDisplayValue('Braga');
    expect(getButton('Save')).toBeEnabled();
  });

  test('a failed save keeps the text and can be repeated', async () => {
    const { app, location } = await openPrivacy();
    const restoreRequests = app.failRequests(/PATCH/, 'ETIMEDOUT');
    await enterText('City', 'Braga');

    await pressButton('Save');
    expect(screen.getByText(/took too long/)).toBeOnTheScreen();
    restoreRequests();
    await pressButton('Save');

    expect(location.city).toBe('Braga');
  });

  test('Discard restores the saved address', async () => {
    await openPrivacy();
    await enterText('City', 'Braga');

    await pressButton('Discard');

    expect(screen.getByLabelText('City')).toHaveDisplayValue('Porto');
  });

  test('leaving with an unsaved address asks first', async () => {
    await openPrivacy();
    await enterText('City', 'Braga');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('coordinates', () => {
  test('opening the screen does not ask for the permission', async () => {
    await openPrivacy();

    expect(ExpoLocation.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test('the button stores the coordinates only', async () => {
    const { app } = await openPrivacy();

    await pressButton('Set from current location');

    expect(listPatchBodies(app)).toEqual([{ lat: 41.14961, lng: -8.61099 }]);
    expect(screen.getByText('41.1496, -8.6110')).toBeOnTheScreen();
  });

  test('stored coordinates can be cleared', async () => {
    const { location } = await openPrivacy({ lat: 0, lng: 0 });

    await pressButton('Clear coordinates');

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
});

test('offline, every control that writes is disabled', async () => {
  const { app } = await openPrivacy({ lat: 41, lng: -8 });
  await enterText('City', 'Braga');

  await app.setSwitches({ isOffline: true });

  for (const toggle of screen.getAllByRole('switch')) expect(toggle).toBeDisabled();
  for (const name of ['Save', 'Set from current location', 'Clear coordinates'])
    expect(getButton(name)).toBeDisabled();
});
