import { eq } from 'drizzle-orm';
import { getOnlyRow, runTransaction } from '../../db/database.ts';
import { profiles } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getOwnedProfile, lockOwnedProfile, type OwnedProfileKey } from '../profiles/ownership.ts';
import type { Profile } from '../profiles/schemas.ts';
import { serializeProfile } from '../profiles/serialize.ts';
import { convertImage } from './convert-image.ts';
import { replaceImage } from './images.ts';

/** `file` is a JPEG, PNG or WebP; null removes the logo. */
export async function replaceLogo(
  { database, config, clock }: Dependencies,
  key: OwnedProfileKey,
  file: Buffer | null,
): Promise<Profile> {
  // Decoding is expensive, so it follows the ownership check and precedes the lock.
  await getOwnedProfile(database, key);
  const content = file && (await convertImage(file));
  return runTransaction(database, async (transaction) => {
    const profile = await lockOwnedProfile(transaction, key);
    const logoImageId = await replaceImage(transaction, {
      profileId: profile.id,
      previousImageId: profile.logoImageId,
      content,
    });
    const rows = await transaction
      .update(profiles)
      .set({ logoImageId, updatedAt: clock.now() })
      .where(eq(profiles.id, profile.id))
      .returning();
    return serializeProfile(config, getOnlyRow(rows));
  });
}
