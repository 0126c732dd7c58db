import { desc, eq } from 'drizzle-orm';
import type { QueryExecutor } from '../db/database.ts';
import { accounts, featureRequests } from '../db/schema/index.ts';
import type { Dependencies } from '../dependencies.ts';
import { requestAccountDeletion } from '../modules/accounts/deletion.ts';

export async function getAccountId(executor: QueryExecutor, email: string): Promise<string> {
  const [account] = await executor.select().from(accounts).where(eq(accounts.email, email));
  if (!account) throw new Error(`No account with email=${email}`);
  return account.id;
}

export async function deleteAccount(dependencies: Dependencies, email: string): Promise<string> {
  const accountId = await getAccountId(dependencies.database, email);
  const { purgeAt, isMailSent } = await requestAccountDeletion(dependencies, accountId);
  const mailStatus = isMailSent
    ? 'The confirmation mail was sent.'
    : 'The confirmation mail failed; repeat the command to send it.';
  return `${email} will be purged at ${purgeAt.toISOString()}. ${mailStatus}`;
}

export async function listFeatureRequests({ database }: Dependencies): Promise<string> {
  const rows = await database
    .select({ request: featureRequests, email: accounts.email })
    .from(featureRequests)
    .innerJoin(accounts, eq(accounts.id, featureRequests.accountId))
    .orderBy(desc(featureRequests.createdAt));
  if (rows.length === 0) return 'No feature requests.';
  const entries = rows.map(({ request, email }) => {
    const heading = `${request.createdAt.toISOString()}\t${request.category}\t${email}`;
    // Indented, so that a line of user text cannot be mistaken for a heading.
    const text = `${request.title}\n${request.details}`.trimEnd().replace(/^/gm, '  ');
    return `${heading}\n${text}`;
  });
  return entries.join('\n\n');
}
