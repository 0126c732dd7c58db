import { ExpoRoot } from 'expo-router';

const routeContext = require.context('../app', true, /\.tsx$/);

export function AppRoot() {
  return <ExpoRoot context={routeContext} />;
}
