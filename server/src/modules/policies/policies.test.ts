import { expect, test } from 'vitest';
import { policies } from '../../db/schema/index.ts';
import { startTestServer } from '../../test/test-server.ts';
import { findLatestPolicy } from './service.ts';

const server = await startTestServer();

async function publishTerms(version, body) {
  server.clock.advanceSeconds(1);
  await server.database
    .insert(policies)
    .values({ id: 'terms', title: 'Terms', version, body, publishedAt: server.clock.now() });
}

test('the three policies are listed without a session', async () => {
  const { body } = await server.api.get('/policies');

  expect(body.map(({ id }) => id)).toEqual(['terms', 'privacy', 'content']);
});

test('the placeholder becomes a link to SUPPORT_EMAIL', async () => {
  const { bodyHtml } = await findLatestPolicy(server, 'privacy');

  expect(bodyHtml).toContain('<a href="mailto:support@awning.example">');
  expect(bodyHtml).not.toContain('{{');
});

test('the most recently published version is served', async () => {
  await publishTerms('9', 'Older');
  await publishTerms('10', 'Newer');

  expect(await findLatestPolicy(server, 'terms')).toMatchObject({ version: '10', body: 'Newer' });
});

test('raw HTML is escaped', async () => {
  await publishTerms('11', '<b>Bold</b>');

  expect((await findLatestPolicy(server, 'terms')).bodyHtml).toBe(
    '<p>&lt;b&gt;Bold&lt;/b&gt;</p>\n',
  );
});

test.each(['cookies', '\0'])('id=%j has no policy', async (id) => {
  expect(await findLatestPolicy(server, id)).toBeUndefined();
});
