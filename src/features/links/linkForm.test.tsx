import { fireEvent, screen } from '@testing-library/react-native';
import { addLinks } from '@/test/sampleLinks';
import { listRowTitles } from '@/test/sortableRows';
import { advanceTime, createTestApp, enterText, pressButton } from '@/test/testApp';

const START = '2099-03-01T09:00:00.000Z';

async function openForm(buttonName, linkFields = {}) {
  const app = createTestApp();
  const profile = app.addProfile();
  addLinks(app.state, profile, [{ title: 'Menu', ...linkFields }]);
  await app.launch(`/profiles/${profile.id}/bio`);
  await pressButton(buttonName);
  return app;
}

async function fillLink(url = 'shop.example/Rye') {
  await enterText('Title', 'Order');
  await enterText('Web address', url);
}

async function selectInstant(fieldName, instant) {
  await pressButton(fieldName);
  await fireEvent(screen.getByTestId('date-time-picker'), 'select', new Date(instant));
  await advanceTime();
}

test('a new link is saved with https and appears in the list', async () => {
  const app = await openForm('Add link');
  await fillLink();

  await pressButton('Save');

  expect(app.state.links[1].url).toBe('https://shop.example/Rye');
  expect(listRowTitles()).toEqual(['Menu', 'Order']);
});

test.each([
  ['hello@bakery.example', /email address won't work. Put it in your bio/],
  ['www,bakery.example', /can't contain a comma/],
  ['javascript:alert(1)', /starts with https:\/\//],
  ['https://hello@bakery.example', /can't contain a user name/],
])('the address %s is refused with its reason', async (url, expectedMessage) => {
  const app = await openForm('Add link');
  await fillLink(url);

  await pressButton('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(app.listRequests(/^POST/)).toEqual([]);
});

test('a new link without dates has no status badge', async () => {
  await openForm('Add');

  expect(screen.queryByText('Live')).not.toBeOnTheScreen();
});

test('a new link with a start shows its status', async () => {
  await openForm('Add');

  await selectInstant(/^Start,/, START);

  expect(screen.getByText('Scheduled')).toBeOnTheScreen();
});

test('a retried create repeats its id', async () => {
  const app = await openForm('Add link');
  await fillLink();
  const endFailure = app.failRequests(/^POST/, 'ETIMEDOUT');
  await pressButton('Save');
  endFailure();

  await pressButton('Save');

  const { id } = app.state.links[1];
  expect(app.listRequests(/^POST/).map(({ body }) => body.id)).toEqual([id, id]);
});

test('an end equal to the start is refused', async () => {
  const app = await openForm(/^Menu,/, { startsAt: START });

  await selectInstant(/^End,/, START);
  await pressButton('Save');

  expect(screen.getByText('The end must be after the start')).toBeOnTheScreen();
  expect(app.listRequests(/^PATCH/)).toEqual([]);
});

test('clearing the start removes the error of the end', async () => {
  await openForm(/^Menu,/, { startsAt: START });
  await selectInstant(/^End,/, START);

  await pressButton('Clear Start');

  expect(screen.queryByText('The end must be after the start')).not.toBeOnTheScreen();
});

test('a selected time is saved without its seconds', async () => {
  const app = await openForm(/^Menu,/);

  await selectInstant(/^Start,/, '2099-03-01T09:00:42.500Z');
  await pressButton('Save');

  expect(app.state.links[0].startsAt).toBe(START);
});

test('an edit sends only the changed field', async () => {
  const app = await openForm(/^Menu,/, { startsAt: START });

  await pressButton('Clear Start');
  await pressButton('Save');

  expect(app.listRequests(/^PATCH/).map(({ body }) => body)).toEqual([{ startsAt: null }]);
});

test('deleting names the link and returns to the list without it', async () => {
  await openForm(/^Menu,/);
  await enterText('Title', 'Unsaved title');

  await pressButton('Delete link');
  expect(screen.getByText('Delete “Menu”?')).toBeOnTheScreen();
  await pressButton('Delete');
  await advanceTime(500);

  expect(screen.getByText('No links yet')).toBeOnTheScreen();
});

test('a link deleted on another device keeps the form and says so', async () => {
  const app = await openForm(/^Menu,/);
  await enterText('Title', 'Lunch');
  app.state.links.pop();

  await pressButton('Save');

  expect(screen.getByText(/may have been deleted on another device/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Lunch');
});
