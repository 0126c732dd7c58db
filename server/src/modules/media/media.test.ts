import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { images } from '../../db/schema/index.ts';
import { limits } from '../../limits.ts';
import { createOwnedResources } from '../../test/owned-resources.ts';
import { startTestServer } from '../../test/test-server.ts';

const server = await startTestServer();
const png = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'blue' } })
  .png()
  .toBuffer();
const textFile = Buffer.from('Opening hours');

const getImage = (url) => server.site.get(new URL(url).pathname);
const countImages = (profileId) => server.database.$count(images, eq(images.profileId, profileId));
const padPng = (byteCount) => Buffer.concat([png], byteCount);

describe.each([
  { urlField: 'logoUrl', buildPath: (ids) => `/profiles/${ids.profiles}/logo` },
  { urlField: 'imageUrl', buildPath: (ids) => `/items/${ids.items}/image` },
])('$urlField', ({ urlField, buildPath }) => {
  async function createImageClient() {
    const { api, ids, profile } = await createOwnedResources(server);
    const path = buildPath(ids);
    const uploadFile = (file) => api.post(path).attach('file', file, 'image.png');
    const { body } = await uploadFile(png).expect(200);
    return { api, path, profile, uploadFile, imageUrl: body[urlField] };
  }

  test('an upload is served as an immutable WebP', async () => {
    const { imageUrl } = await createImageClient();

    const response = await getImage(imageUrl);

    expect(response.headers).toMatchObject({
      'content-type': 'image/webp',
      'cache-control': 'public, max-age=31536000, immutable',
    });
    expect(await sharp(response.body).metadata()).toMatchObject({ format: 'webp', width: 512 });
  });

  test('a replacement has a new URL and deletes the previous image', async () => {
    const { imageUrl, uploadFile } = await createImageClient();

    const response = await uploadFile(png);

    expect((await getImage(response.body[urlField])).status).toBe(200);
    expect((await getImage(imageUrl)).status).toBe(404);
  });

  test('concurrent uploads leave one image', async () => {
    const { profile, uploadFile } = await createImageClient();

    await Promise.all([1, 2, 3].map(() => uploadFile(png).expect(200)));

    expect(await countImages(profile.id)).toBe(1);
  });

  test('a removal deletes the image', async () => {
    const { api, path, profile } = await createImageClient();

    const response = await api.delete(path);

    expect(response.body[urlField]).toBeNull();
    expect(await countImages(profile.id)).toBe(0);
  });

  test('a refused upload keeps the previous image', async () => {
    const { imageUrl, uploadFile } = await createImageClient();

    await uploadFile(textFile).expect(415);

    expect((await getImage(imageUrl)).status).toBe(200);
  });

  test('ownership is checked before the file is decoded', async () => {
    const { path } = await createImageClient();
    const { api } = await server.signIn();

    expect((await api.post(path).attach('file', textFile, 'image.png')).status).toBe(404);
  });
});

test('deleting an item deletes its image', async () => {
  const { api, ids, profile } = await createOwnedResources(server);
  await api.post(`/items/${ids.items}/image`).attach('file', png, 'image.png').expect(200);

  await api.delete(`/items/${ids.items}`).expect(204);

  expect(await countImages(profile.id)).toBe(0);
});

test('deleting a profile deletes its images', async () => {
  const { api, ids, profile, profilePath } = await createOwnedResources(server);
  await api.post(`${profilePath}/logo`).attach('file', png, 'image.png').expect(200);
  await api.post(`/items/${ids.items}/image`).attach('file', png, 'image.png').expect(200);

  await api.delete(profilePath).expect(204);

  expect(await countImages(profile.id)).toBe(0);
});

test.each([randomUUID(), 'logo.webp'])('/media/%s is 404', async (id) => {
  expect((await server.site.get(`/media/${id}`)).status).toBe(404);
});

describe('the multipart body', async () => {
  const { api, profilePath } = await server.createOwner();
  const postLogo = () => api.post(`${profilePath}/logo`);

  test('a file of the maximum size is accepted', async () => {
    const response = await postLogo().attach('file', padPng(limits.imageMaxBytes), 'image.png');

    expect(response.status).toBe(200);
  });

  test('a file of one byte more is image_too_large', async () => {
    const response = await postLogo().attach('file', padPng(limits.imageMaxBytes + 1), 'image.png');

    expect(response).toMatchObject({ status: 413, body: { code: 'image_too_large' } });
  });

  test('a missing file is a field error', async () => {
    expect((await postLogo()).body.errors).toEqual([{ field: 'file', code: 'required' }]);
  });

  test('another field name is request_malformed', async () => {
    expect((await postLogo().attach('logo', png, 'image.png')).body.code).toBe('request_malformed');
  });

  test('a truncated body is request_malformed', async () => {
    const response = await postLogo().type('multipart/form-data; boundary=x').send('--x\r\n');

    expect(response.body.code).toBe('request_malformed');
  });

  test('authentication is checked before the body is parsed', async () => {
    const response = await server.api.post(`${profilePath}/logo`).attach('logo', png, 'image.png');

    expect(response.status).toBe(401);
  });
});
