// Exports the iOS and Android release bundles, and checks their size and their source maps.
import { execSync } from 'node:child_process';
import { globSync, readFileSync, statSync } from 'node:fs';

const MAX_BUNDLE_BYTES = 7_500_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|server|src\/test)\/|\/react-native-web\//;

// The Hermes compiler has no build for Linux on Arm, where the size then cannot be checked.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');

execSync(
  `expo export --platform ios --platform android --source-maps ${hasHermesCompiler ? '' : '--no-bytecode'}`,
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { EXPO_PUBLIC_API_URL: 'https://awning.example', ...process.env },
  },
);

for (const platform of ['ios', 'android']) {
  const [mapPath] = globSync(`dist/_expo/static/js/${platform}/*.map`);
  if (!mapPath) throw new Error(`No source map was exported for platform=${platform}`);
  const sources: string[] = JSON.parse(readFileSync(mapPath, 'utf8')).sources;
  if (!sources.includes('/src/AppRoot.tsx'))
    throw new Error(`${mapPath} does not list /src/AppRoot.tsx`);

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  const byteCount = statSync(mapPath.replace(/\.map$/, '')).size;
  if (hasHermesCompiler && byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(
      `The ${platform} bundle has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
    );
  }
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${sources.length} modules, none from dev/`,
  );
}
