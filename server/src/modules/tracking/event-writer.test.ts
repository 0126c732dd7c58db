import { eq } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { profiles } from '../../db/schema/index.ts';
import { startTestServer } from '../../test/test-server.ts';
import { listEvents } from '../../test/visitors.ts';
import { createEventWriter } from './event-writer.ts';

const server = await startTestServer();
const { writeEvent } = createEventWriter(server.database);

const createProfileId = async () => (await server.createLiveOwner()).profile.id;
const deleteProfile = (executor, id) => executor.delete(profiles).where(eq(profiles.id, id));

function writeViews(profileIds) {
  const visitor = { visitorHash: 'ab', country: 'PT', city: 'Porto', device: 'mobile' } as const;
  const view = { ...visitor, kind: 'view', linkId: null, at: server.clock.now() } as const;
  return Promise.all(profileIds.map((profileId) => writeEvent({ ...view, profileId })));
}

async function hasBlockedQuery() {
  const { rows } = await server.database.execute(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rows.length > 0;
}

test('the events of one event-loop turn are one statement', async () => {
  const profileIds = [await createProfileId(), await createProfileId()];
  using querySpy = vi.spyOn(server.database.$client, 'query');

  await writeViews([...profileIds, ...profileIds]);

  expect(querySpy).toHaveBeenCalledTimes(1);
});

test("a deleted profile's event does not lose its batch", async () => {
  const [deletedId, remainingId] = [await createProfileId(), await createProfileId()];
  await deleteProfile(server.database, deletedId);

  await writeViews([remainingId, deletedId, remainingId]);

  expect(await listEvents(server, remainingId)).toHaveLength(2);
});

test('a deletion that commits during the insert does not lose the batch', async () => {
  const [deletedId, remainingId] = [await createProfileId(), await createProfileId()];
  let pendingWrite;

  await server.database.transaction(async (transaction) => {
    await deleteProfile(transaction, deletedId);
    pendingWrite = writeViews([remainingId, deletedId]);
    await vi.waitUntil(hasBlockedQuery, { timeout: 30_000 });
  });
  await pendingWrite;

  expect(await listEvents(server, remainingId)).toHaveLength(1);
});
