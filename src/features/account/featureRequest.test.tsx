import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, createTestApp, enterText, pressButton } from '@/test/testApp';

async function openForm(title) {
  const app = createTestApp();
  await app.launch('/feature-request');
  await enterText('Title', title);
  return app;
}

test('a blank title shows an error and sends nothing', async () => {
  const app = await openForm('  ');

  await pressButton('Send');

  expect(screen.getByText('Give your request a title')).toBeOnTheScreen();
  expect(app.listRequests(/feature-requests/)).toEqual([]);
});

test('Send stores the request and shows the confirmation', async () => {
  const app = await openForm('Opening hours');
  await enterText('Details (optional)', 'Per weekday');
  await pressButton('Category, Something else');
  await fireEvent.press(screen.getByRole('radio', { name: 'Profiles' }));
  await advanceTime(500);

  await pressButton('Send');

  expect(screen.getByText('Request sent')).toBeOnTheScreen();
  expect(app.state.featureRequests).toMatchObject([
    { title: 'Opening hours', details: 'Per weekday', category: 'profiles' },
  ]);
});

test('a failed send keeps the text', async () => {
  const app = await openForm('Opening hours');
  app.failRequests(/feature-requests/);

  await pressButton('Send');

  expect(screen.getByText(/Couldn't reach Awning/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Opening hours');
});

test('a retry after a timeout sends the same id', async () => {
  const app = await openForm('Opening hours');
  app.failRequests(/feature-requests/, 'ETIMEDOUT');

  await pressButton('Send');
  await pressButton('Send');

  const [firstAttempt, secondAttempt] = app.listRequests(/feature-requests/);
  expect(firstAttempt.body.id).toEqual(expect.any(String));
  expect(secondAttempt.body.id).toBe(firstAttempt.body.id);
});
