import type { Database } from '../../db/database.ts';
import type { events } from '../../db/schema/index.ts';
import { createBatchLoader } from '../../lib/batch-loader.ts';

export type NewEvent = Omit<typeof events.$inferSelect, 'id' | 'visitorKey'>;

// The filter drops the events of a deleted profile, which would otherwise fail the whole batch on the
// foreign key. FOR KEY SHARE makes that hold for a deletion that has not committed yet.
const INSERT_EVENTS_SQL = `
  insert into events (profile_id, kind, link_id, visitor_hash, country, city, device, at)
  select "profileId", kind, "linkId", "visitorHash", country, city, device, to_timestamp(at / 1000)
  from json_to_recordset($1) as batch (
    "profileId" uuid, kind event_kind, "linkId" uuid, "visitorHash" text,
    country text, city text, device device_type, at double precision
  )
  where batch."profileId" in (select id from profiles where id = any($2) for key share)`;

/** `writeEvent` resolves once the batch that holds `event` is committed. */
export function createEventWriter(database: Database) {
  const loader = createBatchLoader(async (batch: readonly NewEvent[]) => {
    const profileIds = new Set(batch.map((event) => event.profileId));
    // Formatting a Date would take longer than serialising the rest of the event.
    const rows = batch.map((event) => ({ ...event, at: event.at.getTime() }));
    await database.$client.query({
      name: 'insert_events',
      text: INSERT_EVENTS_SQL,
      values: [JSON.stringify(rows), [...profileIds]],
    });
    return batch.map(() => undefined);
  });
  return { writeEvent: (event: NewEvent) => loader.load(event) };
}
