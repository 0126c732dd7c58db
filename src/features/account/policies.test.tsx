import { fireEvent, screen } from '@testing-library/react-native';
import { selectLogOutOption } from '@/test/account';
import { advanceTime, createTestApp, pressButton } from '@/test/testApp';

const getDocumentHtml = () => screen.getByTestId('html-view').props.html;

test('Email entry links to the Terms', async () => {
  await createTestApp({ isSignedIn: false }).launch();

  await fireEvent.press(screen.getByRole('link', { name: 'Terms' }));
  await advanceTime();

  expect(getDocumentHtml()).toContain('<p>Sample text of the Terms of Service');
});

test('a policy that was never opened is readable after an offline log out', async () => {
  const app = createTestApp();
  await app.launch('/account');
  await app.setSwitches({ isOffline: true });
  await selectLogOutOption('This app only');

  await app.restart('/policies/privacy');

  expect(getDocumentHtml()).toContain('<p>Sample text of the Privacy Policy');
});

test('Back from a deep link leads to Email entry while signed out', async () => {
  const app = createTestApp({ isSignedIn: false });
  await app.launch('/policies/terms');

  await pressButton('Back');

  expect(app.getPathname()).toBe('/sign-in');
});

test('an unknown policyId opens the list', async () => {
  const app = createTestApp();

  await app.launch('/policies/cookies');

  expect(app.getPathname()).toBe('/policies');
});
