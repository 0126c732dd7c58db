import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { items, links, pages, sessions } from '../db/schema/index.ts';
import { getOnlyRow } from '../db/database.ts';
import type { Operation } from './openapi-operations.ts';
import type { TestServer } from './test-server.ts';

/** Creates an account with one resource of each kind; `ids` is keyed by the first path segment. */
export async function createOwnedResources(server: TestServer) {
  const { database } = server;
  const owner = await server.createOwner();
  const position = { profileId: owner.profile.id, position: 0 };
  const link = { ...position, title: 'Menu', url: 'https://bakery.example/menu' };
  const item = { ...position, kind: 'product' as const, name: 'Loaf', currency: 'EUR' };
  const page = { ...position, title: 'Wholesale', slug: 'wholesale' };
  const isOwnSession = eq(sessions.accountId, owner.account.id);
  const ids: Record<string, string> = {
    profiles: owner.profile.id,
    links: getOnlyRow(await database.insert(links).values(link).returning()).id,
    items: getOnlyRow(await database.insert(items).values(item).returning()).id,
    pages: getOnlyRow(await database.insert(pages).values(page).returning()).id,
    sessions: getOnlyRow(await database.select().from(sessions).where(isOwnSession)).id,
  };
  return { ...owner, ids };
}

export function fillPath(path: string, ids: Record<string, string>): string {
  const resourceKind = path.split('/')[1] ?? '';
  return path.replace('{handle}', 'clay-club').replace('{id}', () => {
    const id = ids[resourceKind];
    if (!id) throw new Error(`createOwnedResources has no id for resourceKind=${resourceKind}`);
    return id;
  });
}

export const examplePng = await sharp({
  create: { width: 8, height: 8, channels: 3, background: 'red' },
})
  .png()
  .toBuffer();

export function sendExampleRequest(
  api: TestServer['api'],
  operation: Operation,
  ids: Record<string, string>,
) {
  const request = api[operation.method](fillPath(operation.path, ids)).query(
    operation.queryExample,
  );
  return operation.isMultipart
    ? request.attach('file', examplePng, 'image.png')
    : request.send(operation.bodyExample);
}
