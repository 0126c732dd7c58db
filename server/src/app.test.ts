import { expect, test } from 'vitest';
import { createApp } from './app.ts';
import { API_BASE_PATH } from './http/api-router.ts';
import { findHandleViolation } from './modules/profiles/handles.ts';
import { startTestServer } from './test/test-server.ts';

const server = await startTestServer();

function listRoutePaths(router) {
  return router.stack.flatMap((layer) => {
    if (layer.route) return layer.route.path;
    // The API router's paths are relative to API_BASE_PATH; all other routers are mounted at /.
    return layer.handle.stack && layer.slash ? listRoutePaths(layer.handle) : [];
  });
}

test('every top-level route is a reserved or impossible handle', () => {
  const firstSegments = [API_BASE_PATH, ...listRoutePaths(createApp(server).router)].map(
    (path) => path.split('/')[1],
  );

  expect(firstSegments).toContain('health');
  expect(firstSegments.filter((segment) => findHandleViolation(segment) === null)).toEqual([]);
});

test('/health reports a reachable database', async () => {
  expect(await server.site.get('/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
});
