import { fireEvent, screen } from '@testing-library/react-native';
import { addSampleContent } from '@/test/sampleContent';
import { advanceTime, createTestApp, getButton, pressButton } from '@/test/testApp';

async function openAppearance(arrange = (app, profile) => {}) {
  const app = createTestApp();
  const profile = app.addProfile();
  arrange(app, profile);
  await app.launch(`/profiles/${profile.id}/appearance`);
  return { app, profile };
}

async function selectRadio(name) {
  await fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime();
}

test('the preview follows a tap before anything is saved', async () => {
  const { app } = await openAppearance();

  await selectRadio('Terracotta');

  expect(screen.getByText('A starred link').parent).toHaveStyle({ backgroundColor: '#B4491F' });
  expect(app.listRequests(/PATCH/)).toEqual([]);
});

test('the preview describes the selection to screen readers', async () => {
  await openAppearance();

  for (const name of ['Dark', 'Teal', 'Pill']) await selectRadio(name);

  expect(screen.getByLabelText('Preview of your page: Dark, teal, pill')).toBeOnTheScreen();
});

test("the preview shows the profile's links instead of samples", async () => {
  await openAppearance((app, profile) => addSampleContent(app.state, profile));

  expect(screen.getByText('Menu')).toBeOnTheScreen();
  expect(screen.queryByText('A starred link')).not.toBeOnTheScreen();
});

test('the preview omits an expired link', async () => {
  await openAppearance((app, profile) => {
    addSampleContent(app.state, profile);
    app.state.links[0].endsAt = '2020-01-01T00:00:00Z';
  });

  expect(screen.queryByText('Menu')).not.toBeOnTheScreen();
});

test('Save sends only the changed setting', async () => {
  const { app } = await openAppearance();

  await selectRadio('Square');
  await pressButton('Save');

  expect(app.listRequests(/PATCH/).map(({ body }) => body)).toEqual([{ buttonShape: 'square' }]);
});

test('a failed save keeps the selection', async () => {
  const { app } = await openAppearance();
  app.failRequests(/PATCH/);

  await selectRadio('Berry');
  await pressButton('Save');

  expect(screen.getByText(/Couldn't reach Awning/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Berry' })).toBeChecked();
});

test('leaving after a change asks first', async () => {
  await openAppearance();

  await selectRadio('Brand');
  await pressButton('Cancel');

  expect(getButton('Discard changes')).toBeOnTheScreen();
});
