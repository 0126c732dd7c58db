import { Agent, request } from 'node:http';
import { text } from 'node:stream/consumers';
import { getTableName, is, Table } from 'drizzle-orm';
import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import * as schema from '../db/schema/index.ts';
import { API_BASE_PATH } from '../http/api-router.ts';
import { createInputArbitrary, listEdgeInputs } from '../test/invalid-requests.ts';
import { operations } from '../test/openapi-operations.ts';
import { createOwnedResources, fillPath } from '../test/owned-resources.ts';
import { startTestServer } from '../test/test-server.ts';

const SEED = 20_270_110;
const RANDOM_RUN_COUNT = 15;

const server = await startTestServer();
const agent = new Agent({ keepAlive: true });
afterAll(() => agent.destroy());

const rowQueries = Object.values(schema)
  .filter((value) => is(value, Table))
  .map((table) => `select ctid, xmin from ${getTableName(table)}`);

/** An insert, update or delete in any table changes the set of row versions. */
async function getRowVersionDigest() {
  const { rows } = await server.database.$client.query({
    name: 'select_row_version_digest',
    text: `select sum(hashtext(versions::text)) from (${rowQueries.join(' union all ')}) versions`,
  });
  return rows[0].sum;
}

async function encodeBody({ file, body = '', contentType = 'text/plain' }) {
  if (!file) return { contentType, body };
  const form = new FormData();
  form.set(file.fieldName, new Blob([file.content]), 'image.png');
  const message = new Response(form);
  return { contentType: message.headers.get('content-type'), body: await message.bytes() };
}

/** Uses node:http, which sends a body with any method and a path without correcting it. */
async function sendRequest({ method, path }, { token, ids }, input) {
  const { pathSegment, queryString = '' } = input;
  const filledPath = pathSegment ? path.replace(/\{\w+\}/, pathSegment) : fillPath(path, ids);
  const { contentType, body } = await encodeBody(input);
  const headers = {
    Authorization: `Bearer ${token}`,
    'Content-Type': contentType,
    'Content-Length': Buffer.byteLength(body),
  };
  const options = { agent, method, headers, path: `${API_BASE_PATH}${filledPath}?${queryString}` };
  const response = await new Promise((resolve, reject) => {
    request(server.origin, options, resolve).on('error', reject).end(body);
  });
  return { status: response.statusCode, text: await text(response) };
}

test.each(operations)(
  '$method $path never fails, and a rejection stores nothing',
  async (operation) => {
    let owner = await createOwnedResources(server);
    const property = fc.asyncProperty(createInputArbitrary(operation), async (input) => {
      const digest = await getRowVersionDigest();

      const response = await sendRequest(operation, owner, input);

      expect(response.status, response.text).toBeLessThan(500);
      expect(response.status).not.toBe(429);
      if (response.status >= 400) expect(await getRowVersionDigest()).toBe(digest);
      // After a create or a delete, the next input could be rejected before it reaches the database.
      else if ([201, 204].includes(response.status)) owner = await createOwnedResources(server);
    });

    const examples = listEdgeInputs(operation).map((input) => [input]);
    await fc.assert(property, {
      seed: SEED,
      examples,
      numRuns: examples.length + RANDOM_RUN_COUNT,
    });
  },
);
