import { globSync } from 'node:fs';
import path from 'node:path';

const appDirectory = path.join(__dirname, '../../app');

function describeRoute(file: string) {
  const segments = file
    .replace(/\.tsx$/, '')
    .split(path.sep)
    .filter((segment) => !segment.startsWith('(') && segment !== 'index');
  const nameSegments = segments.map((segment, index) =>
    segment.startsWith('[') && index === segments.length - 1 && segment !== '[profileId]'
      ? 'detail'
      : segment,
  );
  return {
    name:
      nameSegments
        .filter((segment) => !segment.startsWith('['))
        .join('-')
        .replace('+', '') || 'profile-list',
    pattern: `/${segments.join('/')}`,
    isSignedOut: file.startsWith('(auth)'),
  };
}

/** Every screen in app/, so that the smoke test and the screenshots cannot miss a new one. */
export const appRoutes = globSync('**/*.tsx', { cwd: appDirectory })
  .filter((file) => path.basename(file) !== '_layout.tsx')
  .map(describeRoute);

export function fillRoutePattern(pattern: string, params: Record<string, string>): string {
  return pattern.replace(/\[(\w+)\]/g, (_match, name: string) => {
    const value = params[name];
    if (!value) throw new Error(`No value for the route parameter ${name} of ${pattern}`);
    return value;
  });
}
