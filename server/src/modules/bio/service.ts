import { and, desc, eq, lte } from 'drizzle-orm';
import { getOnlyRow, runTransaction, type QueryExecutor } from '../../db/database.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { bioRevisions, profiles } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createFieldError, ProblemError } from '../../http/problem.ts';
import { limits } from '../../limits.ts';
import {
  belongsToOwnedProfile,
  listOwnedRows,
  lockOwnedProfile,
  type OwnedProfileKey,
  type ProfileRow,
} from '../profiles/ownership.ts';
import type { Profile } from '../profiles/schemas.ts';
import { serializeProfile } from '../profiles/serialize.ts';
import type { BioRevision, BioSave } from './schemas.ts';

const getRevisionsQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(bioRevisions)
    .where(belongsToOwnedProfile(bioRevisions.profileId))
    .orderBy(desc(bioRevisions.bioVersion))
    .prepare('select_bio_revisions'),
);

export async function listBioRevisions(
  executor: QueryExecutor,
  key: OwnedProfileKey,
): Promise<BioRevision[]> {
  const rows = await listOwnedRows(executor, getRevisionsQuery, key);
  return rows.map(({ bio, bioVersion, deviceName, savedAt }) => ({
    bio,
    bioVersion,
    deviceName,
    savedAt: savedAt.toISOString(),
  }));
}

async function appendRevision(
  transaction: QueryExecutor,
  revision: typeof bioRevisions.$inferInsert,
): Promise<ProfileRow> {
  const { profileId, bio, bioVersion, savedAt } = revision;
  await transaction.insert(bioRevisions).values(revision);
  await transaction
    .delete(bioRevisions)
    .where(
      and(
        eq(bioRevisions.profileId, profileId),
        lte(bioRevisions.bioVersion, bioVersion - limits.bioRevisionsPerProfile),
      ),
    );
  const rows = await transaction
    .update(profiles)
    .set({ bio, bioVersion, updatedAt: savedAt })
    .where(eq(profiles.id, profileId))
    .returning();
  return getOnlyRow(rows);
}

/** A save on another base version is a conflict, unless it repeats the save that followed it. */
async function assertRepeatedSave(executor: QueryExecutor, key: OwnedProfileKey, save: BioSave) {
  const revisions = await listBioRevisions(executor, key);
  const [currentRevision] = revisions;
  if (!currentRevision) {
    throw createFieldError({ field: 'baseVersion', code: 'invalid' }, 'Expected 0 for a new bio');
  }
  const nextRevision = revisions.find(({ bioVersion }) => bioVersion === save.baseVersion + 1);
  if (nextRevision?.bio === save.bio) return;
  throw new ProblemError(
    'bio_conflict',
    `baseVersion=${save.baseVersion} differs from bioVersion=${currentRevision.bioVersion}`,
    { currentRevision },
  );
}

export async function saveBio(
  { database, config, clock }: Dependencies,
  key: OwnedProfileKey,
  { deviceName, ...save }: BioSave & { deviceName: string },
): Promise<Profile> {
  const row = await runTransaction(database, async (transaction) => {
    const profile = await lockOwnedProfile(transaction, key);
    if (save.bio === profile.bio) return profile;
    if (save.baseVersion !== profile.bioVersion) {
      await assertRepeatedSave(transaction, key, save);
      return profile;
    }
    return appendRevision(transaction, {
      profileId: profile.id,
      bio: save.bio,
      bioVersion: profile.bioVersion + 1,
      deviceName,
      savedAt: clock.now(),
    });
  });
  return serializeProfile(config, row);
}
