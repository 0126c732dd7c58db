import { and, eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { pages, profiles } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { loadProfileContent } from './profile-content.ts';
import { renderCustomPage, renderProfilePage } from './render-profile-pages.ts';
import { encodeDocument, type EncodedDocument } from './send-document.ts';

const CACHE_MAX_BYTES = 64_000_000;

interface PageKey {
  profileId: string;
  contentVersion: number;
  /** Absent for the profile's own page. */
  slug: string | undefined;
}

interface CachedPage {
  document: EncodedDocument;
  expiresAt: Date | null;
}

async function renderPage(
  { database, config, clock }: Dependencies,
  { profileId, slug }: PageKey,
): Promise<CachedPage | undefined> {
  const [profile] = await database
    .select()
    .from(profiles)
    .where(and(eq(profiles.id, profileId), eq(profiles.status, 'live')));
  if (!profile) return undefined;

  if (slug === undefined) {
    const content = await loadProfileContent(database, profile, clock.now());
    const document = encodeDocument(renderProfilePage(config, profile, content));
    return { document, expiresAt: content.expiresAt };
  }

  const [page] = await database
    .select()
    .from(pages)
    .where(and(eq(pages.profileId, profileId), eq(pages.slug, slug)));
  if (!page) return undefined;
  return { document: encodeDocument(renderCustomPage(config, profile, page)), expiresAt: null };
}

/**
 * Every write gives its profile a new, globally unique content version, so entries need no
 * invalidation: those of older versions are never requested again and are evicted in LRU order.
 */
export function createPageCache(dependencies: Dependencies) {
  const cache = new LRUCache<string, CachedPage, PageKey>({
    maxSize: CACHE_MAX_BYTES,
    sizeCalculation: ({ document: { bodies } }) =>
      bodies.br.length + bodies.gzip.length + bodies.identity.length,
    // Concurrent misses share one call, which still answers them if its entry is evicted meanwhile.
    fetchMethod: (_cacheKey, _stalePage, { context }) => renderPage(dependencies, context),
    ignoreFetchAbort: true,
  });

  async function getDocument(key: PageKey): Promise<EncodedDocument | undefined> {
    const cacheKey = `${key.contentVersion}/${key.slug ?? ''}`;
    const page = await cache.fetch(cacheKey, { context: key });
    const isExpired = page?.expiresAt && page.expiresAt <= dependencies.clock.now();
    if (!isExpired) return page?.document;
    return (await cache.fetch(cacheKey, { context: key, forceRefresh: true }))?.document;
  }

  return { getDocument };
}
