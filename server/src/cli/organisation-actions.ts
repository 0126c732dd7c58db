import { and, count, eq } from 'drizzle-orm';
import { runTransaction } from '../db/database.ts';
import { accounts, organisations } from '../db/schema/index.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Organisation } from '../modules/organisations/schemas.ts';
import { accountEmailDomain, matchesEmailDomain } from '../modules/organisations/service.ts';
import { getAccountId } from './account-actions.ts';

export async function addOrganisation(
  { database }: Dependencies,
  { name, domain }: Pick<Organisation, 'name' | 'domain'>,
): Promise<string> {
  const { rowCount } = await database
    .insert(organisations)
    .values({ name, domain })
    .onConflictDoNothing();
  if (rowCount === 0) throw new Error(`An organisation with domain=${domain} already exists`);
  return `Added ${name} (${domain}).`;
}

export async function listOrganisations({ database }: Dependencies): Promise<string> {
  const rows = await database
    .select({
      name: organisations.name,
      domain: organisations.domain,
      memberCount: count(accounts.id),
    })
    .from(organisations)
    .leftJoin(accounts, matchesEmailDomain)
    .groupBy(organisations.id)
    .orderBy(organisations.domain);
  if (rows.length === 0) return 'No organisations.';
  return rows
    .map(({ domain, name, memberCount }) => `${domain}\t${name}\tmembers: ${memberCount}`)
    .join('\n');
}

/** Resets the roles, so that a later organisation with `domain` inherits no admins. */
export function removeOrganisation({ database }: Dependencies, domain: string): Promise<string> {
  return runTransaction(database, async (transaction) => {
    const { rowCount } = await transaction
      .delete(organisations)
      .where(eq(organisations.domain, domain));
    if (rowCount === 0) throw new Error(`No organisation with domain=${domain}`);
    await transaction
      .update(accounts)
      .set({ organisationRole: 'member' })
      .where(eq(accountEmailDomain, domain));
    return `Removed ${domain}.`;
  });
}

export async function setMemberRole(
  { database }: Dependencies,
  email: string,
  role: Organisation['role'],
): Promise<string> {
  const accountId = await getAccountId(database, email);
  const { rowCount } = await database
    .update(accounts)
    .set({ organisationRole: role })
    .from(organisations)
    .where(and(eq(accounts.id, accountId), matchesEmailDomain));
  if (rowCount === 0) throw new Error(`No organisation has the domain of email=${email}`);
  return `Set the role of ${email} to ${role}.`;
}
