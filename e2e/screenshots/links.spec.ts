import dayjs from 'dayjs';
import { createOwner } from '../support/accounts';
import {
  failRequests,
  getButton,
  getField,
  getText,
  goOffline,
  openApp,
  stallRequests,
  test,
} from '../support/app';
import { captureScreen } from '../support/capture';
import { buildLinks, buildTitles, createEntries, getRow, startDrag } from '../support/lists';

const getInstant = (dayOffset) =>
  dayjs().add(dayOffset, 'day').hour(9).startOf('hour').toISOString();

const sampleLinks = [
  { title: 'Order for pick-up', url: 'https://shop.example/rye', starred: true },
  { title: "This week's menu", url: 'https://bakery.example/menu' },
  { title: 'Spring classes', url: 'https://bakery.example/classes', startsAt: getInstant(50) },
  { title: 'Holiday boxes', url: 'https://bakery.example/boxes', endsAt: getInstant(-3) },
];

async function openLinks(page, links) {
  const owner = await createOwner({ bio: 'Slow-fermented sourdough, baked before sunrise.' });
  await createEntries(owner.api, `${owner.profilePath}/links`, links);
  await openApp(page, owner, `${owner.profilePath}/bio`);
  await getField(page, 'Bio').waitFor();
}

const linksByStateName = {
  'links-0': [],
  'links-3': sampleLinks.slice(1),
  'links-long': [
    { ...sampleLinks[2], title: 'Sourdough masterclass '.repeat(4).slice(0, 80) },
    { title: 'قائمة هذا الأسبوع', url: `https://bakery.example/${'menu/'.repeat(40)}` },
    { ...sampleLinks[1], title: 'W'.repeat(80), endsAt: getInstant(400) },
  ],
};

for (const [stateName, links] of Object.entries(linksByStateName)) {
  test(stateName, async ({ page }) => {
    await openLinks(page, links);
    await getButton(page, 'Add').waitFor();
    await captureScreen(page, `profiles-bio/${stateName}`);
  });
}

test('links at the limit', async ({ page }) => {
  await openLinks(page, buildLinks(buildTitles(50)));
  await getButton(page, 'Add link').scrollIntoViewIfNeeded();
  await captureScreen(page, 'profiles-bio/links-50');
});

test('links while dragging, then after a failed save', async ({ page }) => {
  await openLinks(page, sampleLinks);
  await failRequests(page, '**/order');
  await getRow(page, 'Holiday boxes').waitFor();
  await captureScreen(page, 'profiles-bio/links-grouped');

  await startDrag(
    page,
    'Holiday boxes',
    (await getRow(page, 'Spring classes').boundingBox()).y + 10,
  );
  await page.screenshot({ path: 'screenshots/profiles-bio/links-dragging.light-390.png' });

  await page.mouse.up();
  await getText(page, "That change wasn't saved").waitFor();
  await captureScreen(page, 'profiles-bio/links-rolled-back');
});

test('links loading, then offline with nothing cached', async ({ page }) => {
  await stallRequests(page, '**/api/v1/profiles/*/links');
  await openLinks(page, []);
  await captureScreen(page, 'profiles-bio/links-loading');

  await goOffline(page);
  await captureScreen(page, 'profiles-bio/links-offline-empty');
});

test('links failing', async ({ page }) => {
  await failRequests(page, '**/api/v1/profiles/*/links');
  await openLinks(page, []);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'profiles-bio/links-error');
});

test('link form', async ({ page }) => {
  await openLinks(page, sampleLinks);
  await getRow(page, 'Spring classes').click();
  await getButton(page, /^End,/).click();
  await captureScreen(page, 'profiles-links-detail/picker');

  await getField(page, 'End').fill('2020-01-01T09:00');
  await getButton(page, 'Done').click();
  await getField(page, 'Web address').fill('hello@bakery.example');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'profiles-links-detail/invalid');

  await getButton(page, 'Delete link').click();
  await captureScreen(page, 'profiles-links-detail/delete');
});
