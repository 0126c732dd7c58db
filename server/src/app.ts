import express, { type Express } from 'express';
import helmet from 'helmet';
import { apiRoutes } from './api-routes.ts';
import type { Dependencies } from './dependencies.ts';
import { API_BASE_PATH, createApiRouter } from './http/api-router.ts';
import { createRequestLogger } from './http/request-logger.ts';
import { createHealthRouter } from './modules/health/routes.ts';
import { createMediaRouter } from './modules/media/public-routes.ts';
import { createDocumentCache } from './modules/public-site/document-cache.ts';
import { createErrorPages } from './modules/public-site/error-pages.ts';
import { createPublicSiteRouter } from './modules/public-site/routes.ts';

export function createApp(dependencies: Dependencies): Express {
  const documentCache = createDocumentCache(dependencies.clock);
  const app = express();
  app.set('trust proxy', dependencies.config.TRUST_PROXY);
  app.disable('etag');
  app.use(
    helmet({
      // HTML responses replace this policy with one that also allows their styles and images.
      contentSecurityPolicy: {
        useDefaults: false,
        directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
      },
      // Images are embedded by the app and by link previews on other origins.
      crossOriginResourcePolicy: { policy: 'cross-origin' },
      // These concern scripts, Flash or obsolete browsers, and each header costs time on every page.
      crossOriginOpenerPolicy: false,
      originAgentCluster: false,
      xDownloadOptions: false,
      xFrameOptions: false,
      xPermittedCrossDomainPolicies: false,
      xXssProtection: false,
    }),
  );
  app.use(
    API_BASE_PATH,
    createRequestLogger(dependencies.logger),
    createApiRouter(dependencies, documentCache, apiRoutes),
  );
  app.use(createPublicSiteRouter(dependencies, documentCache));
  app.use(createMediaRouter(dependencies));
  app.use(createHealthRouter(dependencies));
  app.use(createErrorPages(dependencies));
  return app;
}
