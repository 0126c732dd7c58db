import { describe, expect, test } from 'vitest';
import testCases from '../../../test-cases.json' with { type: 'json' };
import { startTestServer } from '../../test/test-server.ts';

const server = await startTestServer();

async function createBioClient() {
  const owner = await server.createOwner();
  const { api, profilePath } = owner;
  return {
    ...owner,
    saveBio: (bio, baseVersion) => api.put(`${profilePath}/bio`).send({ bio, baseVersion }),
    listRevisions: async () => (await api.get(`${profilePath}/bio/revisions`)).body,
  };
}

describe('validation', () => {
  test.each(testCases.bio)('$name has violation=$violation', async ({ parts, violation }) => {
    const { saveBio } = await createBioClient();

    const response = await saveBio(
      parts.map(({ repeat, count }) => repeat.repeat(count)).join(''),
      0,
    );

    expect(response.status).toBe(violation ? 400 : 200);
    expect(response.body.errors?.[0].code ?? null).toBe(violation);
  });

  test('CRLF is stored as LF', async () => {
    const { saveBio } = await createBioClient();

    expect((await saveBio('a\r\nb', 0)).body.bio).toBe('a\nb');
  });

  test('markup survives two saves unchanged', async () => {
    const { saveBio } = await createBioClient();
    const saved = await saveBio('Salt & Rye <3', 0);

    const savedAgain = await saveBio(saved.body.bio, saved.body.bioVersion);

    expect(savedAgain.body.bio).toBe('Salt & Rye <3');
  });
});

describe('saving', () => {
  test('a save changes only the bio and its version', async () => {
    const { saveBio, profile } = await createBioClient();

    const response = await saveBio('Fresh bread', 0);

    expect(response.body).toEqual({ ...profile, bio: 'Fresh bread', bioVersion: 1 });
  });

  test('a profile update never changes the bio', async () => {
    const { saveBio, api, profilePath } = await createBioClient();
    await saveBio('Fresh bread', 0);

    const response = await api
      .patch(profilePath)
      .send({ tagline: 'Bakery', bio: '', bioVersion: 7 });

    expect(response.body).toMatchObject({ bio: 'Fresh bread', bioVersion: 1 });
  });

  test('a bio can be emptied', async () => {
    const { saveBio } = await createBioClient();
    await saveBio('Fresh bread', 0);

    expect((await saveBio('', 1)).body).toMatchObject({ bio: '', bioVersion: 2 });
  });

  test('a stale baseVersion answers 409 with the current revision', async () => {
    const { saveBio } = await createBioClient();
    await saveBio('First', 0);

    const response = await saveBio('Second', 0);

    expect(response.body).toMatchObject({
      status: 409,
      code: 'bio_conflict',
      currentRevision: { bio: 'First', bioVersion: 1, deviceName: 'Pixel 9' },
    });
  });

  test('a repeated save succeeds without a second revision', async () => {
    const { saveBio, listRevisions } = await createBioClient();
    await saveBio('First', 0);

    await saveBio('First', 0).expect(200);

    expect(await listRevisions()).toHaveLength(1);
  });

  test('a repeated save does not overwrite a later one', async () => {
    const { saveBio } = await createBioClient();
    await saveBio('First', 0);
    await saveBio('Second', 1);

    const response = await saveBio('First', 0);

    expect(response).toMatchObject({ status: 200, body: { bio: 'Second', bioVersion: 2 } });
  });

  test('of 20 parallel saves on one base version, exactly one succeeds', async () => {
    const { saveBio } = await createBioClient();

    const responses = await Promise.all(
      Array.from({ length: 20 }, (_, index) => saveBio(`Text ${index}`, 0)),
    );

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, ...Array(19).fill(409)]);
  });
});

test('the history keeps the last 20 versions, newest first', async () => {
  const { saveBio, listRevisions } = await createBioClient();

  for (let version = 0; version < 23; version++) await saveBio(`Text ${version + 1}`, version);

  const revisions = await listRevisions();
  expect(revisions).toHaveLength(20);
  expect([revisions[0].bio, revisions[19].bio]).toEqual(['Text 23', 'Text 4']);
});
