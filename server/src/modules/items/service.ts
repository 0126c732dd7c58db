import { eq } from 'drizzle-orm';
import type { Config } from '../../config.ts';
import { getOnlyRow, type QueryExecutor } from '../../db/database.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { items } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { limits } from '../../limits.ts';
import { convertImage } from '../media/convert-image.ts';
import { deleteImage, replaceImage } from '../media/images.ts';
import { buildImageUrl } from '../media/urls.ts';
import {
  createEntry,
  getOwnedEntryProfileId,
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
import type { Item, ItemCreation, ItemUpdate } from './schemas.ts';

type ItemRow = typeof items.$inferSelect;

const itemList: ProfileList = { resourceName: 'item', table: items, limit: limits.itemsPerProfile };

const getItemsQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(items)
    .where(belongsToOwnedProfile(items.profileId))
    .orderBy(items.position)
    .prepare('select_items'),
);

function serializeItem(config: Config, row: ItemRow): Item {
  return {
    id: row.id,
    profileId: row.profileId,
    kind: row.kind,
    name: row.name,
    description: row.description,
    priceMinor: row.priceMinor,
    currency: row.currency,
    imageUrl: buildImageUrl(config, row.imageId),
    visible: row.visible,
    position: row.position,
  };
}

async function updateItemRow(transaction: QueryExecutor, id: string, update: Partial<ItemRow>) {
  // `id` keeps the SET clause valid when `update` is empty.
  return getOnlyRow(
    await transaction
      .update(items)
      .set({ ...update, id })
      .where(eq(items.id, id))
      .returning(),
  );
}

export async function listItems(
  { database, config }: Dependencies,
  key: OwnedProfileKey,
): Promise<Item[]> {
  const rows = await listOwnedRows(database, getItemsQuery, key);
  return rows.map((row) => serializeItem(config, row));
}

export async function createItem(
  { database, config }: Dependencies,
  key: OwnedProfileKey,
  { id, ...fields }: ItemCreation,
): Promise<Item> {
  const row = await createEntry(database, itemList, key, {
    id,
    insertRow: (transaction, columns) =>
      transaction
        .insert(items)
        .values({ ...fields, ...columns })
        .returning()
        .then(getOnlyRow),
    updateRow: (transaction, itemId) => updateItemRow(transaction, itemId, fields),
  });
  return serializeItem(config, row);
}

export async function updateItem(
  { database, config }: Dependencies,
  key: OwnedEntryKey,
  update: ItemUpdate,
): Promise<Item> {
  const row = await writeOwnedEntry(database, itemList, key, (transaction) =>
    updateItemRow(transaction, key.id, update),
  );
  return serializeItem(config, row);
}

export async function deleteItem({ database }: Dependencies, key: OwnedEntryKey) {
  await writeOwnedEntry(database, itemList, key, async (transaction) => {
    const rows = await transaction.delete(items).where(eq(items.id, key.id)).returning();
    await deleteImage(transaction, getOnlyRow(rows).imageId);
  });
}

export async function reorderItems(
  dependencies: Dependencies,
  key: OwnedProfileKey,
  orderedIds: string[],
): Promise<Item[]> {
  await reorderEntries(dependencies.database, itemList, key, orderedIds);
  return listItems(dependencies, key);
}

/** `file` is a JPEG, PNG or WebP; null removes the image. */
export async function replaceItemImage(
  { database, config }: Dependencies,
  key: OwnedEntryKey,
  file: Buffer | null,
): Promise<Item> {
  // Decoding is expensive, so it follows the ownership check and precedes the lock.
  await getOwnedEntryProfileId(database, itemList, key);
  const content = file && (await convertImage(file));
  const row = await writeOwnedEntry(database, itemList, key, async (transaction) => {
    const item = getOnlyRow(await transaction.select().from(items).where(eq(items.id, key.id)));
    const imageId = await replaceImage(transaction, {
      profileId: item.profileId,
      previousImageId: item.imageId,
      content,
    });
    return updateItemRow(transaction, item.id, { imageId });
  });
  return serializeItem(config, row);
}
