import { fireEvent, screen } from '@testing-library/react-native';
import { openPrivacy } from '@/test/privacy';
import { advanceTime, enterText, getButton, pressButton } from '@/test/testApp';

const getSwitch = (title) => screen.getByRole('switch', { name: new RegExp(`^${title}`) });
const listPatchBodies = (app) => app.listRequests(/PATCH/).map(({ body }) => body);

async function pressSwitch(title) {
  await fireEvent.press(getSwitch(title));
  await advanceTime();
}

describe('switches', () => {
  test.each([
    ['Show address', 'showPublic'],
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

    await pressSwitch('Show address');

    expect(getSwitch('Show address')).toBeChecked();
    await releaseResponses();
  });

  test('the last of two quick taps is saved', async () => {
    const { app, location } = await openPrivacy();
    const releaseResponses = app.delayResponses(/PATCH/);

    await pressSwitch('Show address');
    await pressSwitch('Show address');
    await releaseResponses();

    expect(listPatchBodies(app)).toEqual([{ showPublic: true }, { showPublic: false }]);
    expect(location.showPublic).toBe(false);
    expect(getSwitch('Show address')).not.toBeChecked();
  });

  test('a failed change is reverted and reported', async () => {
    const { app } = await openPrivacy({ showPublic: true });
    app.failRequests(/PATCH/);

    await pressSwitch('Show address');

    expect(getSwitch('Show address')).toBeChecked();
    expect(screen.getByText(/^Couldn't confirm the change/)).toBeOnTheScreen();
  });

  test("a change that timed out but was applied shows the server's state", async () => {
    const { app, location } = await openPrivacy();
    app.failRequests(/PATCH/, 'ETIMEDOUT');
    // `failRequests` never reaches the API, so the test applies the change.
    location.showPublic = true;

    await pressSwitch('Show address');

    expect(getSwitch('Show address')).toBeChecked();
  });

  test('a switch keeps the unsaved address', async () => {
    await openPrivacy();
    await enterText('City', 'Braga');

    await pressSwitch('Show address');

    expect(screen.getByLabelText('City')).toHaveDisplayValue('Braga');
    expect(getButton('Save')).toBeEnabled();
  });
});

describe('address', () => {
  async function startSlowSave() {
    const { app } = await openPrivacy();
    const releaseResponses = app.delayResponses(/PATCH/);
    await enterText('City', 'Braga');
    await pressButton('Save');
    return releaseResponses;
  }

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

    await pressSwitch('Show address');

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

  test('the country cannot be changed during a save', async () => {
    const releaseResponses = await startSlowSave();

    await pressButton('Clear Country');

    expect(getButton('Country, Portugal')).toBeOnTheScreen();
    await releaseResponses();
  });

  test('Back during a save does not offer to discard it', async () => {
    const releaseResponses = await startSlowSave();

    await pressButton('Back');

    expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
    await releaseResponses();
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

test('offline, every control that writes is disabled', async () => {
  const { app } = await openPrivacy({ lat: 41, lng: -8 });
  await enterText('City', 'Braga');

  await app.setSwitches({ isOffline: true });

  for (const toggle of screen.getAllByRole('switch')) expect(toggle).toBeDisabled();
  for (const name of ['Save', 'Set from current location', 'Delete coordinates'])
    expect(getButton(name)).toBeDisabled();
});
