import { createOwner, getDemoOwner } from '../support/accounts';
import {
  failRequests,
  getButton,
  getField,
  goOffline,
  openApp,
  stallRequests,
  test,
} from '../support/app';
import { captureScreen } from '../support/capture';

const BIO =
  'Slow-fermented sourdough and cardamom buns, baked before sunrise 🥐\nTue–Sun, 7 till sold out.';
const LONG_BIO = `${BIO}\nWe mill our own rye, buy butter from the farm up the road and never rush a loaf. Wedding cakes, wholesale for cafés and Saturday classes on request. Order by 6 pm for the next morning`;

async function typeDraft(page, owner, text = `${BIO}\nClosed this Friday.`) {
  await openApp(page, owner, `${owner.profilePath}/bio`);
  await getField(page, 'Bio').fill(text);
}

test('empty', async ({ page }) => {
  await typeDraft(page, await createOwner(), '');
  await captureScreen(page, 'profiles-bio/empty');

  await getButton(page, 'History').click();
  await page.getByText('No versions yet').waitFor();
  await captureScreen(page, 'profiles-bio/history-empty');
});

test('typing', async ({ page }) => {
  await typeDraft(page, await createOwner({ bio: BIO }));
  await captureScreen(page, 'profiles-bio/unsaved');

  await getField(page, 'Bio').fill(`${LONG_BIO} online.`);
  await captureScreen(page, 'profiles-bio/near-limit');

  await getField(page, 'Bio').fill(`${LONG_BIO} at bakery.example.com/order-online`);
  await captureScreen(page, 'profiles-bio/over-limit');

  await getButton(page, 'Discard').click();
  await captureScreen(page, 'profiles-bio/discarded');
});

test('typing offline', async ({ page }) => {
  await typeDraft(page, await createOwner({ bio: BIO }));
  await goOffline(page);
  await captureScreen(page, 'profiles-bio/typing-offline');

  await getButton(page, 'Back').click();
  await getButton(page, 'Unsaved bio draft').waitFor();
  await captureScreen(page, 'profile-list/bio-draft');
});

test('saving', async ({ page }) => {
  await typeDraft(page, await createOwner({ bio: BIO }));
  await failRequests(page, '**/api/v1/profiles/*/bio');
  await getButton(page, 'Save').click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'profiles-bio/save-failed');

  await stallRequests(page, '**/api/v1/profiles/*/bio');
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'profiles-bio/saving');
});

test('conflict', async ({ page }) => {
  const owner = await createOwner({ bio: BIO });
  await typeDraft(page, owner);
  await owner.api.put(`${owner.profilePath}/bio`, {
    bio: `${BIO}\nNow open Mondays too.`,
    baseVersion: 1,
  });
  await getButton(page, 'Save').click();
  await page.getByText('Saved from Pixel 9').waitFor();
  await captureScreen(page, 'profiles-bio/conflict');

  await getButton(page, 'Close').click();
  await captureScreen(page, 'profiles-bio/conflict-dismissed');
});

test('history and preview', async ({ page }) => {
  await typeDraft(page, await getDemoOwner(), `${BIO}\n\nخبز طازج!\nOrder at example.com/rye.`);
  await getButton(page, 'Preview').click();
  await captureScreen(page, 'profiles-bio/preview-page');

  await page.getByRole('radio', { name: 'In a chat' }).click();
  await captureScreen(page, 'profiles-bio/preview-chat');

  await getButton(page, 'Close').click();
  await getButton(page, 'History').click();
  await page.getByText('Current').waitFor();
  await captureScreen(page, 'profiles-bio/history');
});
