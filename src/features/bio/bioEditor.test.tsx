import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { getField, openEditor, refetchQueries } from '@/test/bioEditor';
import { advanceTime, createTestApp, enterText, getButton, pressButton } from '@/test/testApp';

const getClosedKeyboardState = useKeyboardState.getMockImplementation();
afterEach(() => useKeyboardState.mockImplementation(getClosedKeyboardState));

test('with the keyboard open, the counter and Save leave the scrolling content', async () => {
  const isInScrollView = (element) =>
    !!element && (element.type === 'RCTScrollView' || isInScrollView(element.parent));
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 260 }));
  await openEditor();

  await enterText('Bio', 'Closed');

  expect([getField(), screen.getByText('6/300'), getButton('Save')].map(isInScrollView)).toEqual([
    true,
    false,
    false,
  ]);
});

describe('the counter', () => {
  test('is correct before the first keystroke', async () => {
    await openEditor({ bio: 'Salt & Rye <3' });

    expect(screen.getByText('13/300')).toBeOnTheScreen();
  });

  test('299 letters and a joined emoji are 300/300 and save', async () => {
    const { profile } = await openEditor();
    const text = `${'a'.repeat(299)}👩🏽‍🍳`;

    await enterText('Bio', text);
    await pressButton('Save');

    expect(screen.getByText('300/300')).toBeOnTheScreen();
    expect(profile.bio).toBe(text);
  });

  test('a paste past the limit is kept whole and disables Save', async () => {
    await openEditor();
    const text = `${'a'.repeat(285)} https://bakery.example/menu`;

    await enterText('Bio', text);

    expect(getField()).toHaveDisplayValue(text);
    expect(screen.getByText('313/300')).toBeOnTheScreen();
    expect(screen.getByText('Shorten by 13 characters')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  test('is announced at the thresholds only', async () => {
    await openEditor();
    AccessibilityInfo.announceForAccessibility.mockClear();

    for (const length of [278, 279, 280, 281, 300, 301, 302])
      await enterText('Bio', 'a'.repeat(length));

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['Close to the limit: 280 of 300 characters'],
      ['Over the limit of 300 characters'],
    ]);
  });
});

describe('saving', () => {
  test.each([
    ['live', 'Saved and live'],
    ['draft', 'Saved'],
  ])('an empty bio saves on a %s profile and shows "%s"', async (status, expectedStatus) => {
    const { profile } = await openEditor({ status });

    await enterText('Bio', '');
    await pressButton('Save');

    expect(profile.bio).toBe('');
    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });

  test('text typed during a save stays as a draft on the new version', async () => {
    const { app, profile } = await openEditor();
    const releaseResponses = app.delayResponses(/PUT/);
    await enterText('Bio', 'First');
    await pressButton('Save');
    await enterText('Bio', 'First and second');
    await releaseResponses();

    await pressButton('Save');

    expect(profile).toMatchObject({ bio: 'First and second', bioVersion: 3 });
    expect(app.listRequests(/PUT/)).toHaveLength(2);
  });

  test('a save completes after the screen closes', async () => {
    const { app } = await openEditor();
    const releaseResponses = app.delayResponses(/PUT/);
    await enterText('Bio', 'Closed on Friday');
    await pressButton('Save');
    await pressButton('Back');

    await releaseResponses();

    expect(screen.getByText('Closed on Friday')).toBeOnTheScreen();
    expect(await AsyncStorage.getAllKeys()).toEqual(['queryCache']);
  });

  test('a network without a route to the server keeps the text and offers Retry', async () => {
    const { app } = await openEditor();
    app.failRequests(/PUT/);

    await enterText('Bio', 'Closed on Friday');
    await pressButton('Save');

    expect(getField()).toHaveDisplayValue('Closed on Friday');
    expect(getButton('Retry')).toBeEnabled();
  });

  test('a slow earlier GET does not revert the saved text in the offline cache', async () => {
    const { app, editorPath } = await openEditor();
    const releaseResponses = app.delayResponses(/GET \/profiles$/);
    await refetchQueries();
    await enterText('Bio', 'Closed on Friday');
    await pressButton('Save');

    await releaseResponses();
    await app.setSwitches({ isOffline: true });
    await app.restart(editorPath);

    expect(getField()).toHaveDisplayValue('Closed on Friday');
  });
});

describe('a draft', () => {
  test('is marked on the profile list', async () => {
    await openEditor();
    await enterText('Bio', 'Closed on Friday');

    await pressButton('Back');

    expect(getButton('Unsaved bio draft')).toBeOnTheScreen();
  });

  test('is marked on the dashboard', async () => {
    await openEditor();
    await enterText('Bio', 'Closed on Friday');

    await pressButton('Back');
    await pressButton(/^Rye & Ember/);

    expect(getButton('Bio & Links, Unsaved bio draft')).toBeOnTheScreen();
  });

  test('survives an app update that drops the cache', async () => {
    const { app, editorPath } = await openEditor();
    await enterText('Bio', 'Closed on Friday');
    await advanceTime(1000);
    await AsyncStorage.mergeItem('queryCache', JSON.stringify({ buster: 'earlier' }));

    await app.restart(editorPath);

    expect(getField()).toHaveDisplayValue('Closed on Friday');
  });

  test('in stored format v1 opens whole', async () => {
    const app = createTestApp();
    const profile = app.addProfile({ bio: 'Fresh bread' });
    const storedDraft = '{"text":"Closed\\n🥐 ","baseVersion":1,"unconfirmedTexts":[]}';
    await AsyncStorage.setItem(`bioDraft:v1:${profile.ownerId}:${profile.id}`, storedDraft);

    await app.launch(`/profiles/${profile.id}/bio`);

    expect(getField().props.value).toBe('Closed\n🥐 ');
  });

  test('that is corrupt does not block the start', async () => {
    const app = createTestApp();
    const profile = app.addProfile({ bio: 'Fresh bread' });
    await AsyncStorage.setItem(`bioDraft:v1:${profile.ownerId}:${profile.id}`, '{"text":');

    await app.launch(`/profiles/${profile.id}/bio`);

    expect(getField()).toHaveDisplayValue('Fresh bread');
  });

  test('is not sent on reconnecting, which enables Save', async () => {
    const { app } = await openEditor();
    await app.setSwitches({ isOffline: true });
    await enterText('Bio', 'Closed on Friday');
    expect(getButton('Save')).toBeDisabled();

    await app.setSwitches({ isOffline: false });

    expect(getButton('Save')).toBeEnabled();
    expect(app.listRequests(/PUT/)).toEqual([]);
  });

  test('that the device cannot store says so', async () => {
    await openEditor();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));

    await enterText('Bio', 'Closed on Friday');

    expect(screen.getByText(/couldn't keep a draft/)).toBeOnTheScreen();
  });

  test('is previewed offline', async () => {
    const { app } = await openEditor();
    await app.setSwitches({ isOffline: true });
    await enterText('Bio', 'Closed on Friday');

    await pressButton('Preview');

    expect(screen.getByText('Closed on Friday')).toBeOnTheScreen();
  });
});
