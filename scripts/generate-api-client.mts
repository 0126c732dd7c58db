// Generates the API client and the server's constants from server/openapi.json.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createClient } from '@hey-api/openapi-ts';
import document from '../server/openapi.json' with { type: 'json' };

const outputDirectory = process.argv[2] ?? 'src/api/generated';

await createClient({
  input: './server/openapi.json',
  output: { path: outputDirectory, tsConfigPath: null },
  logs: { level: 'silent', file: false },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true, baseUrl: false },
    '@hey-api/typescript',
    { name: '@hey-api/sdk', auth: false },
    {
      name: '@tanstack/react-query',
      mutationOptions: false,
      infiniteQueryOptions: false,
      infiniteQueryKeys: false,
    },
  ],
});

const declarations = Object.entries(document['x-constants']).map(
  ([name, value]) => `export const ${name} = ${JSON.stringify(value, null, 2)} as const;\n`,
);
await writeFile(
  path.join(outputDirectory, 'constants.gen.ts'),
  ['// This file is generated from server/openapi.json.\n', ...declarations].join('\n'),
);
