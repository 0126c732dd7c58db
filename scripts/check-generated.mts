// Fails when server/openapi.json or src/api/generated differs from what the routes generate now.
import { execFileSync } from 'node:child_process';
import { mkdtempDisposableSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const generators = [
  { script: 'server/scripts/write-openapi.ts', committedPath: 'server/openapi.json' },
  { script: 'scripts/generate-api-client.mts', committedPath: 'src/api/generated' },
];

using temporaryDirectory = mkdtempDisposableSync(path.join(tmpdir(), 'awning-generated-'));
for (const { script, committedPath } of generators) {
  const freshPath = path.join(temporaryDirectory.path, path.basename(committedPath));
  execFileSync(process.execPath, [script, freshPath], { stdio: 'inherit' });
  try {
    execFileSync('git', ['diff', '--no-index', '--stat', '--exit-code', committedPath, freshPath], {
      stdio: 'inherit',
    });
    console.log(`${committedPath} is up to date.`);
  } catch {
    console.error(`${committedPath} is out of date; run \`npm run generate\`.`);
    process.exitCode = 1;
  }
}
