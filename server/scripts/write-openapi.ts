import { writeFile } from 'node:fs/promises';
import { apiRoutes } from '../src/api-routes.ts';
import { buildOpenApiDocument } from '../src/http/openapi.ts';

const outputPath = process.argv[2] ?? new URL('../openapi.json', import.meta.url);
await writeFile(outputPath, `${JSON.stringify(buildOpenApiDocument(apiRoutes), null, 2)}\n`);
