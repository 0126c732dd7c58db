import { readFile } from 'node:fs/promises';
import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';
import { createOwner } from '../support/accounts';
import { expect, getButton, goOffline, openApp, test, waitForCachedText } from '../support/app';
import { createOwnerWithContent } from '../support/publicPage';

const getPreviewFrame = (page) => page.getByTitle('Your public page').contentFrame();

function decodeQrPng(png) {
  const { data, width, height } = PNG.sync.read(png);
  return decodeQrCode(new Uint8ClampedArray(data), width, height)?.data;
}

async function getEventCount({ api, profilePath }, metric) {
  const { data } = await api.get(`${profilePath}/analytics`, { params: { range: '7d', metric } });
  return data.totalCount;
}

test('Copy puts the public URL on the clipboard', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const owner = await createOwner();
  await openApp(page, owner, owner.profilePath);

  await getButton(page, 'Share').click();
  await getButton(page, 'Copy').click();

  await expect(page.getByText('Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(owner.profile.publicUrl);
});

test('publishing from the share sheet makes the address work', async ({ page, request }) => {
  const owner = await createOwner({ status: 'draft' });
  await openApp(page, owner, owner.profilePath);

  await getButton(page, 'Share').click();
  await getButton(page, 'Publish').click();

  await expect(page.getByRole('img', { name: /^QR code/ })).toBeVisible();
  expect((await request.get(owner.profile.publicUrl)).status()).toBe(200);
});

test('the shared QR image decodes to the public URL', async ({ page }) => {
  const owner = await createOwner();
  await openApp(page, owner, owner.profilePath);
  await getButton(page, 'Share').click();

  const download = page.waitForEvent('download');
  await getButton(page, 'Share QR image').click();

  const png = await readFile(await (await download).path());
  expect(decodeQrPng(png)).toBe(owner.profile.publicUrl);
});

test('the QR code on a small screen decodes to the public URL', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const owner = await createOwner();
  await openApp(page, owner, owner.profilePath);

  await getButton(page, 'Share').click();

  await expect.poll(async () => decodeQrPng(await page.screenshot())).toBe(owner.profile.publicUrl);
});

test('the preview records no view and no click', async ({ page, context }) => {
  const owner = await createOwnerWithContent();
  await context.route('https://bakery.example/**', (route) => route.fulfill({ body: 'Target' }));
  await openApp(page, owner, `${owner.profilePath}/preview`);

  const popup = context.waitForEvent('page');
  await getPreviewFrame(page).getByRole('link', { name: 'Order for pick-up' }).click();

  await expect(await popup).toHaveURL('https://bakery.example/0');
  expect(await getEventCount(owner, 'views')).toBe(0);
  expect(await getEventCount(owner, 'clicks')).toBe(0);
});

test("a draft's preview opens offline after a restart", async ({ page }) => {
  const owner = await createOwner({ status: 'draft' });
  await openApp(page, owner, `${owner.profilePath}/preview`);
  await waitForCachedText(page, '<!doctype html>');

  await goOffline(page);
  await page.reload();

  await expect(getPreviewFrame(page).getByRole('heading', { name: 'Rye & Ember' })).toBeVisible();
});
