import type { FakeRoute } from '../route';

export const analyticsRoutes: FakeRoute[] = [];
