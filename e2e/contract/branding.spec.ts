import { expect } from '@playwright/test';
import { createProfile } from '../support/accounts';
import { testContract } from '../support/contract';

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==',
  'base64',
);

function uploadLogo(api, profileId) {
  const formData = new FormData();
  formData.append('file', new Blob([ONE_PIXEL_PNG]), 'image');
  return api.post(`/profiles/${profileId}/logo`, formData);
}

testContract('each logo upload gets a new URL', async ({ signIn }) => {
  const { api } = await signIn();
  const { id } = await createProfile(api);
  const firstUpload = await uploadLogo(api, id);

  const secondUpload = await uploadLogo(api, id);

  expect(secondUpload.data.logoUrl).toEqual(expect.any(String));
  expect(secondUpload.data.logoUrl).not.toBe(firstUpload.data.logoUrl);
});

testContract('deleting the logo returns the profile without it', async ({ signIn }) => {
  const { api } = await signIn();
  const { id } = await createProfile(api);
  await uploadLogo(api, id);

  expect((await api.delete(`/profiles/${id}/logo`)).data).toMatchObject({ id, logoUrl: null });
});

testContract("a draft's preview escapes its display name", async ({ signIn }) => {
  const { api } = await signIn();
  const { id } = await createProfile(api, { displayName: 'Rye <b>' });

  const { data: html } = await api.get(`/profiles/${id}/preview`);

  expect(html).toMatch(/<h1[^>]*>Rye &(lt|#60);b/);
});

testContract("another account's preview is not found", async ({ signIn }) => {
  const { id } = await createProfile((await signIn()).api);
  const { api } = await signIn();

  expect((await api.get(`/profiles/${id}/preview`)).data.code).toBe('not_found');
});

testContract('the appearance options list the eight accents', async ({ signIn }) => {
  const { api } = await signIn();

  const { data } = await api.get('/appearance-options');

  expect(data.accents.map(({ name }) => name).join(' ')).toBe(
    'cobalt terracotta teal violet berry forest ochre charcoal',
  );
});
