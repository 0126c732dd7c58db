import { StatusBar } from 'react-native';
import { createTestApp, enterText, pressButton } from '@/test/testApp';
import { clearPendingCode } from './pendingCode';

beforeEach(clearPendingCode);

/** The last mounted `StatusBar` decides. */
const getBarStyle = () => StatusBar._propsStack.at(-1).barStyle.value;

test('the status bar is light above the awning of Email entry', async () => {
  await createTestApp({ isSignedIn: false }).launch();

  expect(getBarStyle()).toBe('light-content');
});

test('the status bar follows the color scheme again on Code entry', async () => {
  await createTestApp({ isSignedIn: false }).launch();

  await enterText('Email', 'new@bakery.example');
  await pressButton('Continue');

  expect(getBarStyle()).toBe('dark-content');
});
