import { spawnSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { findLatestPolicy } from '../modules/policies/service.ts';
import { createUniqueName, startTestServer, testEnvironment } from '../test/test-server.ts';
import { createAdminProgram } from './admin-program.ts';

const server = await startTestServer();

async function runAdmin(...args) {
  let output;
  const program = createAdminProgram(async (action) => void (output = await action(server)));
  await program.parseAsync(args, { from: 'user' });
  return output;
}

describe('organisation', () => {
  async function createMember() {
    const domain = `${createUniqueName('bakery')}.example`;
    await runAdmin('organisation', 'add', domain.toUpperCase(), 'Rye & Ember');
    const { api, email } = await server.signIn(`owner@${domain}`);
    return { domain, email, getOrganisation: () => api.get('/account/organisation') };
  }

  test('list shows an added organisation with its member count', async () => {
    const { domain } = await createMember();

    expect(await runAdmin('organisation', 'list')).toContain(`${domain}\tRye & Ember\tmembers: 1`);
  });

  test('add rejects a registered domain', async () => {
    const { domain } = await createMember();

    await expect(runAdmin('organisation', 'add', domain, 'Other')).rejects.toThrow(
      'already exists',
    );
  });

  test("set-role changes the member's role", async () => {
    const { email, getOrganisation } = await createMember();

    await runAdmin('organisation', 'set-role', email, 'admin');

    expect((await getOrganisation()).body.role).toBe('admin');
  });

  test('set-role rejects an account without an organisation', async () => {
    const { email } = await server.signIn();

    await expect(runAdmin('organisation', 'set-role', email, 'admin')).rejects.toThrow(
      'No organisation',
    );
  });

  test('a removed and added domain has no admins', async () => {
    const { domain, email, getOrganisation } = await createMember();
    await runAdmin('organisation', 'set-role', email, 'admin');

    await runAdmin('organisation', 'remove', domain);
    await runAdmin('organisation', 'add', domain, 'New owner');

    expect((await getOrganisation()).body).toMatchObject({ name: 'New owner', role: 'member' });
  });
});

describe('policy', () => {
  async function writeMarkdownFile(content) {
    const directory = await mkdtemp(path.join(tmpdir(), 'awning-policy-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    const filePath = path.join(directory, 'policy.md');
    await writeFile(filePath, content);
    return filePath;
  }

  test('show keeps the placeholder', async () => {
    expect(await runAdmin('policy', 'show', 'privacy')).toContain('{{supportEmail}}');
  });

  test('publish serves the new version under the current title', async () => {
    await runAdmin('policy', 'publish', 'terms', '1.1', await writeMarkdownFile('## Fees'));

    expect(await findLatestPolicy(server, 'terms')).toMatchObject({
      title: 'Terms of Service',
      version: '1.1',
      bodyHtml: '<h2>Fees</h2>\n',
    });
  });

  test.each([
    ['1.0', 'Text', 'already has version=1.0'],
    ['2.0', '\n', 'is empty'],
  ])('publish rejects version=%s with content=%j', async (version, content, expectedMessage) => {
    const filePath = await writeMarkdownFile(content);

    await expect(runAdmin('policy', 'publish', 'terms', version, filePath)).rejects.toThrow(
      expectedMessage,
    );
  });
});

describe('profile', () => {
  async function createSuspendedOwner() {
    const { api, profile, profilePath } = await server.createLiveOwner();
    await server.site.get(`/${profile.handle}`).expect(200);
    await runAdmin('profile', 'suspend', profile.publicUrl);
    return {
      handle: profile.handle,
      api,
      deleteProfile: () => api.delete(profilePath).expect(204),
      recreateProfile: () => api.post('/profiles').send({ ...profile, id: undefined }),
      publishProfile: () => api.patch(profilePath).send({ status: 'live' }),
    };
  }

  test('suspend removes the public page', async () => {
    const { handle } = await createSuspendedOwner();

    expect((await server.site.get(`/${handle}`)).status).toBe(404);
  });

  test('suspend makes Publish name SUPPORT_EMAIL', async () => {
    const { publishProfile } = await createSuspendedOwner();

    expect((await publishProfile()).body).toMatchObject({
      code: 'profile_suspended',
      supportEmail: 'support@awning.example',
    });
  });

  test('a suspended profile cannot be deleted and recreated', async () => {
    const { deleteProfile, recreateProfile } = await createSuspendedOwner();

    await deleteProfile();

    expect((await recreateProfile()).body.code).toBe('handle_taken');
  });

  test('the handle of a deleted suspended profile is reported as taken', async () => {
    const { api, handle, deleteProfile } = await createSuspendedOwner();

    await deleteProfile();

    expect((await api.get(`/handles/${handle}/available`)).body.reason).toBe('taken');
  });

  test('restore frees the handle of a deleted profile', async () => {
    const { handle, deleteProfile, recreateProfile } = await createSuspendedOwner();
    await deleteProfile();

    await runAdmin('profile', 'restore', handle);

    expect((await recreateProfile()).status).toBe(201);
  });

  test('restore allows Publish', async () => {
    const { handle, publishProfile } = await createSuspendedOwner();

    await runAdmin('profile', 'restore', handle);

    expect((await publishProfile()).body.status).toBe('live');
  });
});

test('account delete schedules the purge', async () => {
  const { email } = await server.signIn();

  const output = await runAdmin('account', 'delete', email.toUpperCase());

  expect(output).toContain(`purged at ${(await server.signIn(email)).account.purgeAt}`);
});

test('account delete reports a failed confirmation mail', async () => {
  const { email } = await server.signIn();
  vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('SMTP timeout'));

  expect(await runAdmin('account', 'delete', email)).toContain('confirmation mail failed');
});

test('feature-request list shows the sender and the text', async () => {
  const { api, email } = await server.signIn();
  await api
    .post('/feature-requests')
    .send({ title: 'Hours', details: 'Per day', category: 'links' });

  expect(await runAdmin('feature-request', 'list')).toContain(
    `links\t${email}\n  Hours\n  Per day`,
  );
});

test.each([
  [['organisation', 'remove', 'missing.example'], 'domain=missing.example'],
  [['profile', 'suspend', 'missing'], 'handle=missing'],
  [['account', 'delete', 'missing@bakery.example'], 'email=missing@bakery.example'],
])('%j names the unknown value', async (args, expectedMessage) => {
  await expect(runAdmin(...args)).rejects.toThrow(expectedMessage);
});

describe('the entry point', () => {
  const spawnAdmin = (args, env) =>
    spawnSync(process.execPath, [path.join(import.meta.dirname, 'admin.ts'), ...args], {
      env,
      encoding: 'utf8',
    });

  test('prints --help without configuration', () => {
    expect(spawnAdmin(['--help'], {})).toMatchObject({
      status: 0,
      stdout: expect.stringContaining('organisation'),
    });
  });

  test('prints a failure as one line and exits with code 1', () => {
    const env = { ...testEnvironment, DATABASE_URL: server.config.DATABASE_URL };

    expect(spawnAdmin(['profile', 'restore', 'missing'], env)).toMatchObject({
      status: 1,
      stderr: 'error: No profile with handle=missing\n',
    });
  });
});
