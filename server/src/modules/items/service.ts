import { eq } from 'drizzle-orm';
import type { Config } from '../../config.ts';
import { getOnlyRow, type QueryExecutor } from '../../db/database.ts';
import { items } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { limits } from '../../limits.ts';
import { convertImage } from '../media/convert-image.ts';
import { deleteImage, replaceImage } from '../media/images.ts';
import { buildImageUrl } from '../media/urls.ts';
import {
  buildListCondition,
  createEntry,
  getOwnedEntryProfileId,
  reorderEntries,
  writeOwnedEntry,
  type OwnedEntryKey,
  type ProfileList,
} from '../profile-lists/service.ts';
import { getOwnedProfile, type OwnedProfileKey } from '../profiles/ownership.ts';
import type { Item, ItemCreation, ItemUpdate } from './schemas.ts';

type ItemRow = typeof items.$inferSelect;

const itemList: ProfileList = { resourceName: 'item', table: items, limit: limits.itemsPerProfile };

function serializeItem(config: Config, { imageId, ...columns }: ItemRow): Item {
  return { ...columns, imageUrl: buildImageUrl(config, imageId) };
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
  const profile = await getOwnedProfile(database, key);
  const rows = await database
    .select()
    .from(items)
    .where(buildListCondition(itemList, profile.id))
    .orderBy(items.position);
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
