import { eq, sql } from 'drizzle-orm';
import { getOnlyRow, type QueryExecutor } from '../../db/database.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { images } from '../../db/schema/index.ts';

interface ImageReplacement {
  profileId: string;
  previousImageId: string | null;
  /** The result of `convertImage`, or null for no image. */
  content: Buffer | null;
}

const getImageQuery = definePreparedQuery((executor) =>
  executor
    .select({ content: images.content })
    .from(images)
    .where(eq(images.id, sql.placeholder('imageId')))
    .prepare('select_image'),
);

export async function findImageContent(executor: QueryExecutor, imageId: string) {
  const [image] = await getImageQuery(executor).execute({ imageId });
  return image?.content;
}

export async function deleteImage(transaction: QueryExecutor, imageId: string | null) {
  if (imageId) await transaction.delete(images).where(eq(images.id, imageId));
}

/** Deletes the previous image and returns the id of the new one. The caller locks the profile. */
export async function replaceImage(
  transaction: QueryExecutor,
  { profileId, previousImageId, content }: ImageReplacement,
): Promise<string | null> {
  await deleteImage(transaction, previousImageId);
  if (!content) return null;
  const rows = await transaction
    .insert(images)
    .values({ profileId, content })
    .returning({ id: images.id });
  return getOnlyRow(rows).id;
}
