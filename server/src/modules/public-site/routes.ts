import { Router } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { patterns } from '../../limits.ts';
import { getLinkStatus } from '../links/status.ts';
import { findLatestPolicy } from '../policies/service.ts';
import { findHandleViolation } from '../profiles/handles.ts';
import { createTracker } from '../tracking/tracker.ts';
import type { DocumentCache } from './document-cache.ts';
import { loadLivePage } from './load-page.ts';
import { createLinkLoader, createProfileVersionLoader } from './loaders.ts';
import { renderHomePage, renderPolicyPage } from './render-site-pages.ts';
import { encodeDocument, sendDocument } from './send-document.ts';

const ROBOTS_TXT = 'User-agent: *\nDisallow: /api/\nDisallow: /redirect/\n';

const slugPattern = new RegExp(patterns.slug);
const linkIdSchema = z.guid().toLowerCase();

/** A route that finds nothing calls `next`, which leads to the 404 page of `createErrorPages`. */
export function createPublicSiteRouter(
  dependencies: Dependencies,
  documentCache: DocumentCache,
): Router {
  const { database, config, clock } = dependencies;
  const profileVersionLoader = createProfileVersionLoader(database);
  const linkLoader = createLinkLoader(database);
  const tracker = createTracker(dependencies);
  const homePage = encodeDocument(renderHomePage(config));
  const router = Router();

  router.get('/:handle{/:slug}', async (request, response, next) => {
    const handle = request.params.handle.toLowerCase();
    const slug = request.params.slug?.toLowerCase();
    if (findHandleViolation(handle) || (slug && !slugPattern.test(slug))) return next();

    const canonicalPath = slug ? `/${handle}/${slug}` : `/${handle}`;
    if (request.path !== canonicalPath) {
      const { search } = new URL(request.originalUrl, config.PUBLIC_BASE_URL);
      return response.redirect(301, canonicalPath + search);
    }

    const profile = await profileVersionLoader.load(handle);
    if (!profile) return next();
    const { id: profileId, contentVersion } = profile;
    const document = await documentCache.getDocument(`page/${contentVersion}/${slug ?? ''}`, () =>
      loadLivePage(dependencies, profileId, slug),
    );
    if (!document) return next();
    await tracker.recordEvent(request, { profileId, kind: 'view', linkId: null });
    sendDocument(response, document);
  });

  router.get('/redirect/:linkId', async (request, response, next) => {
    const linkId = linkIdSchema.safeParse(request.params.linkId).data;
    const link = linkId && (await linkLoader.load(linkId));
    if (!link || getLinkStatus(link, clock.now()) !== 'live') return next();
    await tracker.recordEvent(request, { profileId: link.profileId, kind: 'click', linkId });
    // `response.redirect` would percent-encode characters of the stored URL a second way.
    response.writeHead(302, { Location: link.url, 'Cache-Control': 'no-store' }).end();
  });

  router.get('/policies/:id', async (request, response, next) => {
    const policy = await findLatestPolicy(dependencies, request.params.id.toLowerCase());
    if (!policy) return next();
    const document = await documentCache.getDocument(
      `policy/${policy.id}/${policy.version}`,
      async () => ({ document: renderPolicyPage(config, policy) }),
    );
    if (!document) return next();
    sendDocument(response, document);
  });

  router.get('/robots.txt', (_request, response) => response.type('text').send(ROBOTS_TXT));
  router.get('/', (_request, response) => sendDocument(response, homePage));
  return router;
}
