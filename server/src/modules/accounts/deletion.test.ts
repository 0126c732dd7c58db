import { describe, expect, test, vi } from 'vitest';
import { holdProfileLock } from '../../test/locks.ts';
import { operations } from '../../test/openapi-operations.ts';
import { createOwnedResources, sendExampleRequest } from '../../test/owned-resources.ts';
import { startTestServer } from '../../test/test-server.ts';

const server = await startTestServer();

const requestDeletion = ({ api }, confirmation = 'DELETE') =>
  api.post('/account/deletion').send({ confirmation });

describe('requesting deletion', () => {
  test.each([
    ['', 400],
    ['DELETE ME', 400],
    ['delete ', 204],
  ])('with confirmation=%j answers %i', async (confirmation, expectedStatus) => {
    const response = await requestDeletion(await server.signIn(), confirmation);

    expect(response.status).toBe(expectedStatus);
  });

  test("unpublishes only that account's profiles", async () => {
    const owner = await server.createLiveOwner();
    const otherOwner = await server.createLiveOwner();
    await server.site.get(`/${owner.profile.handle}`).expect(200);

    await requestDeletion(owner);

    expect((await server.site.get(`/${owner.profile.handle}`)).status).toBe(404);
    expect((await server.site.get(`/${otherOwner.profile.handle}`)).status).toBe(200);
  });

  test('refuses a Publish that was authorized before it committed', async () => {
    const owner = await server.createOwner({ displayName: 'Rye & Ember' });
    await using lock = await holdProfileLock(server, owner.profile.id);
    const deletion = requestDeletion(owner).then();
    await lock.waitForBlockedQueries(1);
    const publication = owner.api.patch(owner.profilePath).send({ status: 'live' }).then();
    await lock.waitForBlockedQueries(2);

    await lock.release();
    await deletion;

    expect((await publication).body.code).toBe('account_deletion_pending');
    expect((await server.site.get(`/${owner.profile.handle}`)).status).toBe(404);
  });

  test('revokes every session', async () => {
    const phone = await server.signIn();
    const tablet = await server.signIn(phone.email);

    await requestDeletion(phone);

    expect((await phone.api.get('/account')).status).toBe(401);
    expect((await tablet.api.get('/account')).status).toBe(401);
  });

  test('mails the purge date', async () => {
    server.clock.setTime(new Date('2027-01-10T12:00:00Z'));
    const owner = await server.signIn();

    await requestDeletion(owner);

    expect(server.mailer.listMails(owner.email)).toMatchObject([
      { text: expect.stringContaining('31 January 2027') },
    ]);
  });

  test('succeeds when the mail fails', async () => {
    const owner = await server.signIn();
    vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('SMTP timeout'));

    await requestDeletion(owner).expect(204);

    expect((await server.signIn(owner.email)).account.purgeAt).not.toBeNull();
  });
});

describe('while deletion is pending', () => {
  test('signing in returns the purge time', async () => {
    server.clock.setTime(new Date('2027-01-10T12:00:00Z'));
    const owner = await server.signIn();
    await requestDeletion(owner);

    const { account } = await server.signIn(owner.email);

    expect(account.purgeAt).toBe('2027-01-31T12:00:00.000Z');
  });

  const allowedOperationIds = ['getAccount', 'cancelAccountDeletion', 'logOut'];

  test.each(operations.filter(({ requiresToken }) => requiresToken))(
    '$operationId answers 403 unless it reads the account, cancels or logs out',
    async (operation) => {
      const owner = await createOwnedResources(server);
      await requestDeletion(owner);
      const { api } = await server.signIn(owner.email);

      const response = await sendExampleRequest(api, operation, owner.ids);

      expect(response).toMatchObject(
        allowedOperationIds.includes(operation.operationId)
          ? { ok: true }
          : { status: 403, body: { code: 'account_deletion_pending' } },
      );
    },
  );

  test('canceling returns the profiles as drafts', async () => {
    const owner = await server.createLiveOwner();
    await requestDeletion(owner);
    const { api } = await server.signIn(owner.email);

    await api.delete('/account/deletion').expect(204);

    expect((await api.get('/profiles')).body).toMatchObject([
      { id: owner.profile.id, status: 'draft' },
    ]);
  });
});
