import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { links, profiles } from '../../db/schema/index.ts';
import { createBatchLoader } from '../../lib/batch-loader.ts';

/** Loads the id and content version of a live profile by its handle. */
export function createProfileVersionLoader(database: Database) {
  const query = database
    .select({ id: profiles.id, handle: profiles.handle, contentVersion: profiles.contentVersion })
    .from(profiles)
    .where(
      and(
        sql`${profiles.handle} = any(${sql.placeholder('handles')})`,
        eq(profiles.status, 'live'),
      ),
    )
    .prepare('select_profile_versions');

  return createBatchLoader(async (handles: readonly string[]) => {
    const rows = await query.execute({ handles: [...new Set(handles)] });
    const rowsByHandle = new Map(rows.map((row) => [row.handle, row]));
    return handles.map((handle) => rowsByHandle.get(handle));
  });
}

/** Loads an undeleted link of a live profile by its lower-case id, whatever its schedule. */
export function createLinkLoader(database: Database) {
  const query = database
    .select({
      id: links.id,
      profileId: links.profileId,
      url: links.url,
      startsAt: links.startsAt,
      endsAt: links.endsAt,
    })
    .from(links)
    .innerJoin(profiles, eq(profiles.id, links.profileId))
    .where(
      and(
        sql`${links.id} = any(${sql.placeholder('linkIds')})`,
        isNull(links.deletedAt),
        eq(profiles.status, 'live'),
      ),
    )
    .prepare('select_redirect_links');

  return createBatchLoader(async (linkIds: readonly string[]) => {
    const rows = await query.execute({ linkIds: [...new Set(linkIds)] });
    const rowsById = new Map(rows.map((row) => [row.id, row]));
    return linkIds.map((linkId) => rowsById.get(linkId));
  });
}
