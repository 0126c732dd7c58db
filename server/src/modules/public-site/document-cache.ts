import { LRUCache } from 'lru-cache';
import type { Clock } from '../../lib/clock.ts';
import type { HtmlDocument } from './render-document.ts';
import { encodeDocument, type EncodedDocument } from './send-document.ts';

const CACHE_MAX_BYTES = 64_000_000;

export interface ExpiringDocument<Document = HtmlDocument> {
  document: Document;
  expiresAt?: Date | null;
}

type Renderer = () => Promise<ExpiringDocument | undefined>;

export type DocumentCache = ReturnType<typeof createDocumentCache>;

/**
 * Each key holds the version of its content, so entries need no invalidation: those of older
 * versions are never requested again and are evicted in LRU order.
 */
export function createDocumentCache(clock: Clock) {
  const cache = new LRUCache<string, ExpiringDocument<EncodedDocument>, Renderer>({
    maxSize: CACHE_MAX_BYTES,
    sizeCalculation: ({ document: { bodies } }) =>
      bodies.br.length + bodies.gzip.length + bodies.identity.length,
    // Concurrent misses share one call, which still answers them if its entry is evicted meanwhile.
    async fetchMethod(_key, _staleEntry, { context: renderEntry }) {
      const entry = await renderEntry();
      return entry && { ...entry, document: encodeDocument(entry.document) };
    },
    ignoreFetchAbort: true,
  });

  /** Resolves to undefined, and caches nothing, when `renderEntry` does. */
  async function getDocument(key: string, renderEntry: Renderer) {
    const entry = await cache.fetch(key, { context: renderEntry });
    const isExpired = entry?.expiresAt && entry.expiresAt <= clock.now();
    if (!isExpired) return entry?.document;
    return (await cache.fetch(key, { context: renderEntry, forceRefresh: true }))?.document;
  }

  return { getDocument };
}
