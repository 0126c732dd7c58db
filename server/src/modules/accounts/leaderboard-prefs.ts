import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../db/database.ts';
import { leaderboardPrefs } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { LeaderboardPrefs } from './schemas.ts';

const { showName, showAvatar, showBadges, showActivity } = leaderboardPrefs;
const prefsColumns = { showName, showAvatar, showBadges, showActivity };

export async function getLeaderboardPrefs(
  { database }: Dependencies,
  accountId: string,
): Promise<LeaderboardPrefs> {
  const [prefs] = await database
    .select(prefsColumns)
    .from(leaderboardPrefs)
    .where(eq(leaderboardPrefs.accountId, accountId));
  return prefs ?? { showName: false, showAvatar: false, showBadges: false, showActivity: false };
}

export async function updateLeaderboardPrefs(
  { database }: Dependencies,
  accountId: string,
  update: Partial<LeaderboardPrefs>,
): Promise<LeaderboardPrefs> {
  const fields = { ...update, accountId };
  const rows = await database
    .insert(leaderboardPrefs)
    .values(fields)
    .onConflictDoUpdate({ target: leaderboardPrefs.accountId, set: fields })
    .returning(prefsColumns);
  return getOnlyRow(rows);
}
