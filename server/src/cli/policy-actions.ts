import { readFile } from 'node:fs/promises';
import type { QueryExecutor } from '../db/database.ts';
import { policies } from '../db/schema/index.ts';
import type { Dependencies } from '../dependencies.ts';
import { findLatestPolicyRow } from '../modules/policies/service.ts';

interface PolicyPublication {
  id: string;
  version: string;
  filePath: string;
  title?: string;
}

async function getLatestPolicyRow(executor: QueryExecutor, id: string) {
  const row = await findLatestPolicyRow(executor, id);
  if (!row) throw new Error(`No policy with id=${id}; run npm run db:migrate`);
  return row;
}

export async function getPolicySource({ database }: Dependencies, id: string): Promise<string> {
  return (await getLatestPolicyRow(database, id)).body;
}

export async function publishPolicy(
  { database, clock }: Dependencies,
  { id, version, filePath, title }: PolicyPublication,
): Promise<string> {
  const body = (await readFile(filePath, 'utf8')).trim();
  if (body === '') throw new Error(`file=${filePath} is empty`);
  const latestRow = await getLatestPolicyRow(database, id);
  const { rowCount } = await database
    .insert(policies)
    .values({ id, version, title: title ?? latestRow.title, body, publishedAt: clock.now() })
    .onConflictDoNothing();
  if (rowCount === 0) throw new Error(`Policy id=${id} already has version=${version}`);
  return `Published ${id} ${version}.`;
}
