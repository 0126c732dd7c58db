import dayjs from 'dayjs';
import { createOwner } from '../support/accounts';
import { expect, failRequests, getButton, getField, getText, openApp, test } from '../support/app';
import {
  buildLinks,
  buildTitles,
  createEntries,
  dragRow,
  getRow,
  getRowTop,
  startDrag,
} from '../support/lists';

async function openLinks(page, titles, profileFields = {}) {
  const owner = await createOwner(profileFields);
  await createEntries(owner.api, `${owner.profilePath}/links`, buildLinks(titles));
  await openApp(page, owner, `${owner.profilePath}/bio`);
  await getButton(page, 'Add').waitFor();
  return owner;
}

async function fillNewLink(page, title, url) {
  await getButton(page, 'Add').click();
  await getField(page, 'Title').fill(title);
  await getField(page, 'Web address').fill(url);
}

const openPublicPage = (page, { profile }) => page.goto(profile.publicUrl);
const getPublicLinks = (page) => page.getByRole('navigation', { name: 'Links' }).getByRole('link');

test('acceptance check 4: a published draft shows its name, bio and links', async ({ page }) => {
  const owner = await createOwner({ status: 'draft', bio: 'Baked before sunrise.' });
  await openApp(page, owner, owner.profilePath);
  await getButton(page, /^Bio & Links/).click();
  await fillNewLink(page, 'Menu', 'bakery.example/menu');
  await getButton(page, 'Save').click();
  await getRow(page, 'Menu').waitFor();
  await getButton(page, 'Back').click();

  await Promise.all([
    page.waitForResponse(`**/api/v1${owner.profilePath}`),
    page.getByRole('switch', { name: 'Published' }).click(),
  ]);

  await openPublicPage(page, owner);
  await expect(page.getByRole('heading', { name: 'Rye & Ember' })).toBeVisible();
  await expect(page.getByText('Baked before sunrise.')).toBeVisible();
  await expect(getPublicLinks(page)).toHaveText(['Menu']);
});

test('acceptance check 5: the third of three links, once starred, is listed first', async ({
  page,
}) => {
  const owner = await openLinks(page, ['Menu', 'Classes', 'Order']);

  await Promise.all([
    page.waitForResponse('**/api/v1/links/*'),
    getButton(page, 'Star Order').click(),
  ]);

  await openPublicPage(page, owner);
  await expect(getPublicLinks(page)).toHaveText(['Order', 'Menu', 'Classes']);
});

test('acceptance check 6: a link that starts tomorrow is Scheduled and not public', async ({
  page,
}) => {
  const owner = await openLinks(page, ['Menu']);
  await fillNewLink(page, 'Classes', 'bakery.example/classes');

  await getButton(page, /^Start,/).click();
  await getField(page, 'Start').fill(dayjs().add(1, 'day').format('YYYY-MM-DD[T]23:00'));
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();

  await expect(getRow(page, 'Classes')).toContainText('Scheduled');
  await openPublicPage(page, owner);
  await expect(getPublicLinks(page)).toHaveText(['Menu']);
});

test("a start is entered in the device's time zone", async ({ page }) => {
  const owner = await openLinks(page, []);
  await fillNewLink(page, 'Classes', 'bakery.example/classes');

  await getButton(page, /^Start,/).click();
  await getField(page, 'Start').fill('2099-07-01T09:00');
  await getButton(page, 'Done').click();
  await expect(getText(page, 'Europe/Lisbon')).toBeVisible();
  await getButton(page, 'Save').click();

  await expect(getRow(page, 'Classes')).toContainText('From 1 Jul 2099, 09:00');
  const { data: links } = await owner.api.get(`${owner.profilePath}/links`);
  expect(links[0].startsAt).toBe('2099-07-01T08:00:00.000Z');
});

test('the server normalizes an international domain typed without a scheme', async ({ page }) => {
  const owner = await openLinks(page, []);
  await fillNewLink(page, 'Brot', ' Bäckerei.example:8443/Brot?id=aB3 ');

  await getButton(page, 'Save').click();

  await getRow(page, 'Brot').waitFor();
  const { data: links } = await owner.api.get(`${owner.profilePath}/links`);
  expect(links[0].url).toBe('https://xn--bckerei-5wa.example:8443/Brot?id=aB3');
});

test('a drag reorders the public page', async ({ page }) => {
  const owner = await openLinks(page, ['Menu', 'Classes', 'Order']);

  await dragRow(page, 'Order', 'Menu');

  await openPublicPage(page, owner);
  await expect(getPublicLinks(page)).toHaveText(['Order', 'Menu', 'Classes']);
});

test('a dragged row returns when the order cannot be saved', async ({ page }) => {
  await openLinks(page, ['Menu', 'Classes', 'Order']);
  await failRequests(page, '**/order');
  const initialTop = await getRowTop(page, 'Menu');

  await dragRow(page, 'Menu', 'Order');

  await expect(getText(page, "That change wasn't saved")).toBeVisible();
  await expect.poll(() => getRowTop(page, 'Menu')).toBeCloseTo(initialTop, 0);
});

test('a row held at the bottom edge scrolls to the end of 50 links', async ({ page }) => {
  const owner = await openLinks(page, buildTitles(50));

  await startDrag(page, 'Title 1', page.viewportSize().height - 10);
  await expect
    .poll(async () => (await getRowTop(page, 'Title 1')) > (await getRowTop(page, 'Title 50')))
    .toBe(true);
  await Promise.all([page.waitForResponse('**/order'), page.mouse.up()]);

  await openPublicPage(page, owner);
  await expect(getPublicLinks(page).last()).toHaveText('Title 1');
});
