import { randomBytes } from 'node:crypto';
import axios, { type AxiosInstance } from 'axios';

const DEMO_EMAIL = 'demo@awning.example';

export const createUniqueName = (prefix: string) => `${prefix}-${randomBytes(4).toString('hex')}`;
export const createUniqueEmail = () => `${createUniqueName('owner')}@bakery.example`;

/** A documentation address for X-Forwarded-For, so that tests do not share the per-IP limits. */
export const createUniqueIpAddress = () =>
  `2001:db8:${randomBytes(2).toString('hex')}:${randomBytes(2).toString('hex')}::1`;

const getTestClient = () => axios.create({ baseURL: `${process.env.E2E_PREVIEW_URL}/test` });

export async function readLatestCode(email: string): Promise<string> {
  const { data: mailTexts } = await getTestClient().get(`/mails/${email}`);
  return mailTexts.at(-1).match(/\d{6}/)[0];
}

/** Creates a session without the mail round trip; `api` sends its token to the real server. */
export async function createSession(email = createUniqueEmail(), deviceName = 'Pixel 9') {
  const { data } = await getTestClient().post('/sessions', { email, deviceName });
  const api = axios.create({
    baseURL: `${process.env.E2E_PREVIEW_URL}/api/v1`,
    headers: { Authorization: `Bearer ${data.token}` },
  });
  return {
    email,
    token: data.token,
    deviceToken: data.deviceToken,
    accountId: data.account.id,
    api,
  };
}

export type TestSession = Awaited<ReturnType<typeof createSession>>;

/** Creates a profile; `fields` are those of PATCH /profiles/:id, plus `handle` and `bio`. */
export async function createProfile(api: AxiosInstance, fields: Record<string, string> = {}) {
  const { handle = createUniqueName('shop'), bio, ...update } = fields;
  const { data } = await api.post('/profiles', { handle, type: 'business', categoryId: 'bakery' });
  if (bio) await api.put(`/profiles/${data.id}/bio`, { bio, baseVersion: 0 });
  return (await api.patch(`/profiles/${data.id}`, update)).data;
}

/** A new account with one live profile. */
export async function createOwner(fields: Record<string, string> = {}) {
  const session = await createSession();
  const profile = await createProfile(session.api, {
    displayName: 'Rye & Ember',
    status: 'live',
    ...fields,
  });
  return { ...session, profile, profilePath: `/profiles/${profile.id}` };
}

/** The shared demo account and its fullest profile. Tests must not change it. */
export async function getDemoOwner() {
  const session = await createSession(DEMO_EMAIL);
  const { data: profiles } = await session.api.get('/profiles');
  const profile = profiles.find(({ handle }: { handle: string }) => handle === 'rye-and-ember');
  return { ...session, profile, profilePath: `/profiles/${profile.id}` };
}
