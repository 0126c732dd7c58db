import express, { Router, type Request } from 'express';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Dependencies } from '../dependencies.ts';
import { limits } from '../limits.ts';
import { createDeletionPendingError } from '../modules/accounts/service.ts';
import { authenticateToken, type Session } from '../modules/auth/sessions.ts';
import { createSignInLimiters } from '../modules/auth/sign-in-limiters.ts';
import type { DocumentCache } from '../modules/public-site/document-cache.ts';
import type { Access, Route } from './define-route.ts';
import { createProblemHandler } from './error-handler.ts';
import { ProblemError } from './problem.ts';
import { enforceRateLimit } from './rate-limit.ts';

export const API_BASE_PATH = '/api/v1';

export function createApiRouter(
  dependencies: Dependencies,
  documentCache: DocumentCache,
  routes: Route[],
): Router {
  const context = {
    ...dependencies,
    documentCache,
    signInLimiters: createSignInLimiters(dependencies.database),
  };
  const sessionLimiter = new RateLimiterMemory({
    keyPrefix: 'requests_per_session',
    points: limits.requestsPerSessionPerMinute,
    duration: 60,
  });

  async function authorizeRequest(request: Request, access: Access): Promise<Session | undefined> {
    if (access === 'public') return undefined;
    const token = request.get('authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    const session = token && (await authenticateToken(dependencies, token));
    if (!session) {
      throw new ProblemError('unauthenticated', 'Authorization: missing, revoked or expired token');
    }
    await enforceRateLimit(sessionLimiter, session.id);
    if (access === 'account' && session.isDeletionPending) {
      throw createDeletionPendingError(session.accountId);
    }
    return session;
  }

  const router = Router();
  router.use(express.json({ limit: limits.jsonBodyMaxBytes }), (_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  for (const route of routes) {
    const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1');
    router[route.method](expressPath, async (request, response) => {
      const session = await authorizeRequest(request, route.access);
      const result = await route.execute(context, { request, response, session });
      if ('contentType' in route.response) return;
      response.status(route.response.status);
      if (route.response.status === 204) response.end();
      else response.json(result);
    });
  }
  router.use((request) => {
    throw new ProblemError('not_found', `No API route for method=${request.method} and this path`);
  });
  router.use(createProblemHandler(dependencies.logger));
  return router;
}
