import { screen } from '@testing-library/react-native';
import { addSampleContent } from '@/test/sampleContent';
import { listRowTitles, moveRow } from '@/test/sortableRows';
import { advanceTime, createTestApp, enterText, pressButton } from '@/test/testApp';

/** The profile has the page "Our story" at /our-story. */
async function openPages(buttonName) {
  const app = createTestApp();
  const profile = app.addProfile();
  addSampleContent(app.state, profile);
  await app.launch(`/profiles/${profile.id}/pages`);
  await pressButton(buttonName);
  return app;
}

const getSlugField = () => screen.getByLabelText('Address');

test("a new page's slug follows its title and shows the URL", async () => {
  await openPages('Add page');

  await enterText('Title', 'Café hours');

  expect(screen.getByText('awning.example/rye-and-ember/cafe-hours')).toBeOnTheScreen();
});

test('an edited slug no longer follows the title', async () => {
  await openPages('Add page');
  await enterText('Address', 'hours');

  await enterText('Title', 'Opening hours');

  expect(getSlugField()).toHaveDisplayValue('hours');
});

test("a saved page's slug does not follow its title", async () => {
  const app = await openPages(/^Our story,/);

  await enterText('Title', 'About us');
  await pressButton('Save');

  expect(app.listRequests(/^PATCH/).map(({ body }) => body)).toEqual([{ title: 'About us' }]);
});

test('a slug typed with capitals and spaces is converted', async () => {
  const app = await openPages(/^Our story,/);

  await enterText('Address', '/Über Uns ');
  await pressButton('Save');

  expect(app.state.pages[0].slug).toBe('uber-uns');
});

test("another page's slug is refused before it is sent", async () => {
  const app = await openPages('Add page');
  await enterText('Title', 'History');
  await enterText('Address', 'our-story');

  await pressButton('Save');

  expect(screen.getByText('Already in use. Choose another address.')).toBeOnTheScreen();
  expect(app.listRequests(/^POST/)).toEqual([]);
});

test('a slug taken on another device shows beside the field', async () => {
  const app = await openPages('Add page');
  await enterText('Title', 'Hours');
  app.state.pages[0].slug = 'hours';

  await pressButton('Save');

  expect(screen.getByText('Already in use. Choose another address.')).toBeOnTheScreen();
});

async function addPage(title) {
  await openPages('Add page');
  await enterText('Title', title);
  await pressButton('Save');
}

test('a new page is listed last', async () => {
  await addPage('Hours');

  expect(listRowTitles()).toEqual(['Our story', 'Hours']);
});

test('"Move up" puts a page before the previous one', async () => {
  await addPage('Hours');

  await moveRow('Hours', 'moveUp');

  expect(listRowTitles()).toEqual(['Hours', 'Our story']);
});

test('deleting the last page shows the empty state', async () => {
  await openPages(/^Our story,/);

  await pressButton('Delete page');
  await pressButton('Delete');
  await advanceTime(500);

  expect(screen.getByText('No pages yet')).toBeOnTheScreen();
});
