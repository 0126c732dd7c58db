import { eq } from 'drizzle-orm';
import { getOnlyRow, type QueryExecutor } from '../../db/database.ts';
import { isConstraintViolation } from '../../db/errors.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { pages } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ProblemError } from '../../http/problem.ts';
import { limits } from '../../limits.ts';
import {
  createEntry,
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
import type { Page, PageCreation, PageUpdate } from './schemas.ts';

const pageList: ProfileList = { resourceName: 'page', table: pages, limit: limits.pagesPerProfile };

const getPagesQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(pages)
    .where(belongsToOwnedProfile(pages.profileId))
    .orderBy(pages.position)
    .prepare('select_pages'),
);

function convertSlugConflict(error: unknown, slug: string | undefined): unknown {
  return isConstraintViolation(error, 'pages_profile_id_slug_unique')
    ? new ProblemError('slug_taken', `slug=${slug} belongs to another page of the profile`)
    : error;
}

async function updatePageRow(transaction: QueryExecutor, id: string, update: PageUpdate) {
  // `id` keeps the SET clause valid when `update` is empty.
  return getOnlyRow(
    await transaction
      .update(pages)
      .set({ ...update, id })
      .where(eq(pages.id, id))
      .returning(),
  );
}

export function listPages({ database }: Dependencies, key: OwnedProfileKey): Promise<Page[]> {
  return listOwnedRows(database, getPagesQuery, key);
}

export async function createPage(
  { database }: Dependencies,
  key: OwnedProfileKey,
  { id, ...fields }: PageCreation,
): Promise<Page> {
  try {
    return await createEntry(database, pageList, key, {
      id,
      insertRow: (transaction, columns) =>
        transaction
          .insert(pages)
          .values({ ...fields, ...columns })
          .returning()
          .then(getOnlyRow),
      updateRow: (transaction, pageId) => updatePageRow(transaction, pageId, fields),
    });
  } catch (error) {
    throw convertSlugConflict(error, fields.slug);
  }
}

export async function updatePage(
  { database }: Dependencies,
  key: OwnedEntryKey,
  update: PageUpdate,
): Promise<Page> {
  try {
    return await writeOwnedEntry(database, pageList, key, (transaction) =>
      updatePageRow(transaction, key.id, update),
    );
  } catch (error) {
    throw convertSlugConflict(error, update.slug);
  }
}

export async function deletePage({ database }: Dependencies, key: OwnedEntryKey) {
  await writeOwnedEntry(database, pageList, key, (transaction) =>
    transaction.delete(pages).where(eq(pages.id, key.id)),
  );
}

export async function reorderPages(
  dependencies: Dependencies,
  key: OwnedProfileKey,
  orderedIds: string[],
): Promise<Page[]> {
  await reorderEntries(dependencies.database, pageList, key, orderedIds);
  return listPages(dependencies, key);
}
