import { eq, getTableColumns, sql } from 'drizzle-orm';
import { accounts, organisations } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ProblemError } from '../../http/problem.ts';
import type { Organisation } from './schemas.ts';

export const accountEmailDomain = sql`split_part(${accounts.email}, '@', 2)`;

/** Emails and domains are both stored in lower case. */
export const matchesEmailDomain = eq(organisations.domain, accountEmailDomain);

export async function getOrganisation(
  { database }: Dependencies,
  accountId: string,
): Promise<Organisation> {
  const [organisation] = await database
    .select({ ...getTableColumns(organisations), role: accounts.organisationRole })
    .from(accounts)
    .innerJoin(organisations, matchesEmailDomain)
    .where(eq(accounts.id, accountId));
  if (organisation) return organisation;
  throw new ProblemError(
    'not_found',
    `No organisation has the email domain of account id=${accountId}`,
  );
}
