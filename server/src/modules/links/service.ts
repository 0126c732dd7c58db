import { and, desc, eq, isNull } from 'drizzle-orm';
import { getOnlyRow, type QueryExecutor } from '../../db/database.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { links } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createFieldError } from '../../http/problem.ts';
import { limits } from '../../limits.ts';
import {
  createEntry,
  getNextPosition,
  reorderEntries,
  writeOwnedEntry,
  type OwnedEntryKey,
  type ProfileList,
} from '../profile-lists/service.ts';
import {
  belongsToOwnedProfile,
  listOwnedRows,
  type OwnedProfileKey,
} from '../profiles/ownership.ts';
import type { Link, LinkCreation, LinkUpdate } from './schemas.ts';
import type { LinkSchedule } from './status.ts';

const linkList: ProfileList = {
  resourceName: 'link',
  table: links,
  limit: limits.linksPerProfile,
  filter: isNull(links.deletedAt),
};

/** The ORDER BY of the app and of the public page. */
export const linkOrder = [desc(links.starred), links.position];

const getLinksQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(links)
    .where(and(belongsToOwnedProfile(links.profileId), linkList.filter))
    .orderBy(...linkOrder)
    .prepare('select_links'),
);

function serializeLink(row: typeof links.$inferSelect): Link {
  return {
    id: row.id,
    profileId: row.profileId,
    title: row.title,
    url: row.url,
    starred: row.starred,
    position: row.position,
    startsAt: row.startsAt?.toISOString() ?? null,
    endsAt: row.endsAt?.toISOString() ?? null,
  };
}

function assertValidSchedule({ startsAt, endsAt }: Partial<LinkSchedule>): void {
  if (!startsAt || !endsAt || endsAt > startsAt) return;
  throw createFieldError(
    { field: 'endsAt', code: 'ends_before_start' },
    `${endsAt.toISOString()} is not after startsAt=${startsAt.toISOString()}`,
  );
}

async function updateLinkRow(transaction: QueryExecutor, id: string, update: LinkUpdate) {
  const storedLink = getOnlyRow(await transaction.select().from(links).where(eq(links.id, id)));
  const link = { ...storedLink, ...update };
  assertValidSchedule(link);
  if (link.starred !== storedLink.starred) {
    link.position = await getNextPosition(transaction, linkList, link.profileId);
  }
  return getOnlyRow(await transaction.update(links).set(link).where(eq(links.id, id)).returning());
}

export async function listLinks({ database }: Dependencies, key: OwnedProfileKey): Promise<Link[]> {
  const rows = await listOwnedRows(database, getLinksQuery, key);
  return rows.map(serializeLink);
}

export async function createLink(
  { database }: Dependencies,
  key: OwnedProfileKey,
  { id, ...fields }: LinkCreation,
): Promise<Link> {
  assertValidSchedule(fields);
  const row = await createEntry(database, linkList, key, {
    id,
    insertRow: (transaction, columns) =>
      transaction
        .insert(links)
        .values({ ...fields, ...columns })
        .returning()
        .then(getOnlyRow),
    updateRow: (transaction, linkId) => updateLinkRow(transaction, linkId, fields),
  });
  return serializeLink(row);
}

export async function updateLink(
  { database }: Dependencies,
  key: OwnedEntryKey,
  update: LinkUpdate,
): Promise<Link> {
  const row = await writeOwnedEntry(database, linkList, key, (transaction) =>
    updateLinkRow(transaction, key.id, update),
  );
  return serializeLink(row);
}

export async function deleteLink({ database, clock }: Dependencies, key: OwnedEntryKey) {
  await writeOwnedEntry(database, linkList, key, (transaction) =>
    transaction.update(links).set({ deletedAt: clock.now() }).where(eq(links.id, key.id)),
  );
}

export async function reorderLinks(
  dependencies: Dependencies,
  key: OwnedProfileKey,
  orderedIds: string[],
): Promise<Link[]> {
  await reorderEntries(dependencies.database, linkList, key, orderedIds);
  return listLinks(dependencies, key);
}
