import { desc, eq } from 'drizzle-orm';
import MarkdownIt from 'markdown-it';
import type { QueryExecutor } from '../../db/database.ts';
import { policies } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { policyIds, type Policy } from './schemas.ts';

const markdown = new MarkdownIt({ html: false, linkify: true });

export async function findLatestPolicyRow(executor: QueryExecutor, id: string) {
  const [row] = await executor
    .select()
    .from(policies)
    .where(eq(policies.id, id))
    .orderBy(desc(policies.publishedAt))
    .limit(1);
  return row;
}

export async function findLatestPolicy(
  { database, config }: Dependencies,
  id: string,
): Promise<Policy | undefined> {
  if (!policyIds.some((policyId) => policyId === id)) return undefined;
  const row = await findLatestPolicyRow(database, id);
  if (!row) return undefined;
  const body = row.body.replaceAll('{{supportEmail}}', config.SUPPORT_EMAIL);
  return {
    ...row,
    body,
    bodyHtml: markdown.render(body),
    publishedAt: row.publishedAt.toISOString(),
  };
}

export async function listPolicies(dependencies: Dependencies): Promise<Policy[]> {
  const results = await Promise.all(policyIds.map((id) => findLatestPolicy(dependencies, id)));
  return results.filter((policy) => policy !== undefined);
}
