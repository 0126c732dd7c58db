import { eq } from 'drizzle-orm';
import { events } from '../db/schema/index.ts';
import type { TestServer } from './test-server.ts';

export const IPHONE_USER_AGENT =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 18_5 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.5 Mobile/15E148 Safari/604.1';

/** Requests `path` as a browser does. `server.site` sends no user agent, so it is never counted. */
export function visitPath(
  server: Pick<TestServer, 'site'>,
  path: string,
  headers: Record<string, string> = {},
) {
  return server.site.get(path).set({ 'User-Agent': IPHONE_USER_AGENT, ...headers });
}

export function listEvents(server: TestServer, profileId: string) {
  return server.database
    .select()
    .from(events)
    .where(eq(events.profileId, profileId))
    .orderBy(events.id);
}
