import { desc } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import MarkdownIt from 'markdown-it';
import type { Config } from '../../config.ts';
import type { QueryExecutor } from '../../db/database.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { policies } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { policyIds, type Policy } from './schemas.ts';

const markdown = new MarkdownIt({ html: false, linkify: true });
const htmlByMarkdown = new LRUCache<string, string>({
  max: policyIds.length,
  memoMethod: (body) => markdown.render(body),
});

const getLatestPoliciesQuery = definePreparedQuery((executor) =>
  executor
    .selectDistinctOn([policies.id])
    .from(policies)
    .orderBy(policies.id, desc(policies.publishedAt))
    .prepare('select_latest_policies'),
);

function serializePolicy(config: Config, row: typeof policies.$inferSelect): Policy {
  const body = row.body.replaceAll('{{supportEmail}}', config.SUPPORT_EMAIL);
  return {
    ...row,
    body,
    bodyHtml: htmlByMarkdown.memo(body),
    publishedAt: row.publishedAt.toISOString(),
  };
}

export async function findLatestPolicyRow(executor: QueryExecutor, id: string) {
  const rows = await getLatestPoliciesQuery(executor).execute();
  return rows.find((row) => row.id === id);
}

export async function findLatestPolicy({ database, config }: Dependencies, id: string) {
  const row = await findLatestPolicyRow(database, id);
  return row && serializePolicy(config, row);
}

export async function listPolicies({ database, config }: Dependencies): Promise<Policy[]> {
  const rows = await getLatestPoliciesQuery(database).execute();
  return policyIds
    .flatMap((id) => rows.filter((row) => row.id === id))
    .map((row) => serializePolicy(config, row));
}
