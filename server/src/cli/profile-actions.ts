import { eq } from 'drizzle-orm';
import { profiles } from '../db/schema/index.ts';
import type { Dependencies } from '../dependencies.ts';

async function updateProfileByHandle(
  { database, clock }: Dependencies,
  handle: string,
  fields: Partial<typeof profiles.$inferInsert>,
): Promise<void> {
  const { rowCount } = await database
    .update(profiles)
    .set({ ...fields, updatedAt: clock.now() })
    .where(eq(profiles.handle, handle));
  if (rowCount === 0) throw new Error(`No profile with handle=${handle}`);
}

export async function suspendProfile(dependencies: Dependencies, handle: string): Promise<string> {
  const suspendedAt = dependencies.clock.now();
  await updateProfileByHandle(dependencies, handle, { status: 'draft', suspendedAt });
  return `Suspended ${handle}.`;
}

export async function restoreProfile(dependencies: Dependencies, handle: string): Promise<string> {
  await updateProfileByHandle(dependencies, handle, { suspendedAt: null });
  return `Restored ${handle}. Its owner can publish it.`;
}
