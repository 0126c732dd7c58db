import { eq } from 'drizzle-orm';
import { runTransaction } from '../db/database.ts';
import { profiles, suspendedHandles } from '../db/schema/index.ts';
import type { Dependencies } from '../dependencies.ts';

export function suspendProfile({ database, clock }: Dependencies, handle: string): Promise<string> {
  const now = clock.now();
  return runTransaction(database, async (transaction) => {
    const [profile] = await transaction
      .update(profiles)
      .set({ status: 'draft', suspendedAt: now, updatedAt: now })
      .where(eq(profiles.handle, handle))
      .returning();
    if (!profile) throw new Error(`No profile with handle=${handle}`);
    await transaction
      .insert(suspendedHandles)
      .values({ handle, accountId: profile.ownerId })
      .onConflictDoNothing();
    return `Suspended ${handle}.`;
  });
}

/** Also frees the handle of a suspended profile that its owner has deleted or renamed. */
export function restoreProfile({ database, clock }: Dependencies, handle: string): Promise<string> {
  return runTransaction(database, async (transaction) => {
    const freedHandles = await transaction
      .delete(suspendedHandles)
      .where(eq(suspendedHandles.handle, handle));
    const restoredProfiles = await transaction
      .update(profiles)
      .set({ suspendedAt: null, updatedAt: clock.now() })
      .where(eq(profiles.handle, handle));
    if (restoredProfiles.rowCount) return `Restored ${handle}. Its owner can publish it.`;
    if (freedHandles.rowCount)
      return `No profile has ${handle} any more. The handle is available again.`;
    throw new Error(`No profile with handle=${handle}`);
  });
}
