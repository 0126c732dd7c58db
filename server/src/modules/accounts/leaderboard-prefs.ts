import { eq, sql } from 'drizzle-orm';
import { getOnlyRow } from '../../db/database.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { leaderboardPrefs } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { LeaderboardPrefs } from './schemas.ts';

const { showName, showAvatar, showBadges, showActivity } = leaderboardPrefs;
const prefsColumns = { showName, showAvatar, showBadges, showActivity };

const getPrefsQuery = definePreparedQuery((executor) =>
  executor
    .select(prefsColumns)
    .from(leaderboardPrefs)
    .where(eq(leaderboardPrefs.accountId, sql.placeholder('accountId')))
    .prepare('select_leaderboard_prefs'),
);

export async function getLeaderboardPrefs(
  { database }: Dependencies,
  accountId: string,
): Promise<LeaderboardPrefs> {
  const [prefs] = await getPrefsQuery(database).execute({ accountId });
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
