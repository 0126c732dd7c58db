import type { FakeRoute } from '../route';

export const privacyRoutes: FakeRoute[] = [];
