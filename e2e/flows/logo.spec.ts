import { limits } from '../../src/api/generated/constants.gen';
import { createOwner } from '../support/accounts';
import { expect, failRequests, getButton, getText, openApp, test } from '../support/app';
import {
  chooseImageFile,
  createLogoFile,
  createPhotoFile,
  inspectImage,
} from '../support/imageFiles';

const getLogoUrl = async ({ api, profilePath }) => (await api.get(profilePath)).data.logoUrl;

async function openIdentity(page, owner) {
  await openApp(page, owner, `${owner.profilePath}/identity`);
}

async function saveLogo(page, file) {
  await chooseImageFile(page, file);
  await expect(getText(page, 'Uploads when you save')).toBeVisible();
  await getButton(page, 'Save').click();
}

const waitForSave = (page) => expect(page.getByText('Saved', { exact: true })).toBeVisible();

test('a photo above the upload limit becomes a 512 px logo', async ({ page }) => {
  const owner = await createOwner();
  await openIdentity(page, owner);
  const photo = await createPhotoFile(page);
  expect(photo.buffer.length).toBeGreaterThan(limits.imageMaxBytes);

  await saveLogo(page, photo);
  await waitForSave(page);

  expect(await inspectImage(page, await getLogoUrl(owner))).toMatchObject({
    width: 512,
    height: 512,
  });
});

test('a logo keeps its transparency', async ({ page }) => {
  const owner = await createOwner();
  await openIdentity(page, owner);

  await saveLogo(page, await createLogoFile(page));
  await waitForSave(page);

  expect(await inspectImage(page, await getLogoUrl(owner))).toMatchObject({ cornerAlpha: 0 });
});

test('after a failed upload the old logo stays until Retry replaces it', async ({ page }) => {
  const owner = await createOwner();
  const logo = await createLogoFile(page);
  const formData = new FormData();
  formData.append('file', new Blob([logo.buffer]), logo.name);
  const { data } = await owner.api.post(`${owner.profilePath}/logo`, formData);
  await openIdentity(page, owner);
  await failRequests(page, '**/logo');

  await saveLogo(page, logo);
  await expect(getButton(page, 'Retry')).toBeVisible();
  expect(await getLogoUrl(owner)).toBe(data.logoUrl);

  await page.unroute('**/logo');
  await getButton(page, 'Retry').click();
  await waitForSave(page);
  expect(await getLogoUrl(owner)).not.toBe(data.logoUrl);
});
