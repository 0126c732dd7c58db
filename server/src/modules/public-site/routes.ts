import { and, eq } from 'drizzle-orm';
import { Router, type ErrorRequestHandler, type Response } from 'express';
import { profiles } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { convertToProblem } from '../../http/error-handler.ts';
import { problemStatuses } from '../../http/problem.ts';
import { findHandleViolation } from '../profiles/handles.ts';
import type { HtmlDocument } from './render-document.ts';
import { notFoundPage, renderProfilePage, unavailablePage } from './render-pages.ts';

function sendDocument(response: Response, status: number, document: HtmlDocument): void {
  response
    .status(status)
    .set({ 'Content-Security-Policy': document.contentSecurityPolicy, 'Cache-Control': 'no-cache' })
    .type('html')
    .send(document.html);
}

export function createPublicSiteRouter({ database, config, logger }: Dependencies): Router {
  const router = Router();

  router.get('/:handle', async (request, response, next) => {
    const handle = request.params.handle.toLowerCase();
    if (findHandleViolation(handle)) return next();
    if (request.path !== `/${handle}`) {
      const { search } = new URL(request.originalUrl, config.PUBLIC_BASE_URL);
      return response.redirect(301, `/${handle}${search}`);
    }
    const [profile] = await database
      .select()
      .from(profiles)
      .where(and(eq(profiles.handle, handle), eq(profiles.status, 'live')));
    if (!profile) return next();
    sendDocument(response, 200, renderProfilePage(config, profile));
  });

  const handleError: ErrorRequestHandler = (error, _request, response, next) => {
    if (response.headersSent) return next(error);
    const status = problemStatuses[convertToProblem(error, logger).code];
    if (status < 500) sendDocument(response, 404, notFoundPage);
    else sendDocument(response, status, unavailablePage);
  };
  router.use((_request, response) => sendDocument(response, 404, notFoundPage));
  router.use(handleError);
  return router;
}
