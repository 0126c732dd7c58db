import { eq, getTableColumns, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { accounts, organisations } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ProblemError } from '../../http/problem.ts';
import type { Organisation } from './schemas.ts';

export const accountEmailDomain = sql`split_part(${accounts.email}, '@', 2)`;

/** Emails and domains are both stored in lower case. */
export const matchesEmailDomain = eq(organisations.domain, accountEmailDomain);

const getOrganisationQuery = definePreparedQuery((executor) =>
  executor
    .select({ ...getTableColumns(organisations), role: accounts.organisationRole })
    .from(accounts)
    .innerJoin(organisations, matchesEmailDomain)
    .where(eq(accounts.id, sql.placeholder('accountId')))
    .prepare('select_organisation'),
);

export async function getOrganisation(
  { database }: Dependencies,
  accountId: string,
): Promise<Organisation> {
  const [organisation] = await getOrganisationQuery(database).execute({ accountId });
  if (organisation) return organisation;
  throw new ProblemError(
    'not_found',
    `No organisation has the email domain of account id=${accountId}`,
  );
}
