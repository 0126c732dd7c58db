import { describe, expect, test } from 'vitest';
import { operations } from '../test/openapi-operations.ts';
import { createOwnedResources, sendExampleRequest } from '../test/owned-resources.ts';
import { startTestServer } from '../test/test-server.ts';

const server = await startTestServer();
const authenticatedOperations = operations.filter((operation) => operation.requiresToken);
const resourceOperations = authenticatedOperations.filter(({ path }) => path.includes('{id}'));

test('only sign-in and reference data are public', () => {
  const publicPaths = operations
    .filter(({ requiresToken }) => !requiresToken)
    .map(({ path }) => path);

  for (const path of publicPaths) {
    expect(path).toMatch(
      /^\/(auth\/\w+|auth\/device\/status|appearance-options|categories|countries|currencies|policies)$/,
    );
  }
});

describe.each(authenticatedOperations)('$method $path', (operation) => {
  test('answers 401 without a token', async () => {
    const { ids } = await createOwnedResources(server);

    const response = await sendExampleRequest(server.api, operation, ids);

    expect(response).toMatchObject({ status: 401, body: { code: 'unauthenticated' } });
  });
});

describe.each(resourceOperations)('$method $path', (operation) => {
  test("answers 404 for another account's resource", async () => {
    const { ids } = await createOwnedResources(server);
    const otherAccount = await server.signIn();

    const response = await sendExampleRequest(otherAccount.api, operation, ids);

    expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });

  test('finds the resource for its owner', async () => {
    const { api, ids } = await createOwnedResources(server);

    const response = await sendExampleRequest(api, operation, ids);

    expect([200, 201, 204, 409]).toContain(response.status);
  });
});
