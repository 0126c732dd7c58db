import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { featureRequests } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/problem.ts';
import type { FeatureRequest, FeatureRequestCreation } from './schemas.ts';

export async function createFeatureRequest(
  { database, clock }: Dependencies,
  accountId: string,
  { id = randomUUID(), ...fields }: FeatureRequestCreation,
): Promise<FeatureRequest> {
  const [row] = await database
    .insert(featureRequests)
    .values({ details: '', category: 'other', ...fields, id, accountId, createdAt: clock.now() })
    .onConflictDoUpdate({
      target: featureRequests.id,
      set: fields,
      setWhere: eq(featureRequests.accountId, accountId),
    })
    .returning();
  if (!row) throw createNotFoundError('feature request', id);
  return { ...row, createdAt: row.createdAt.toISOString() };
}
