import type { FakeRoute } from '../route';

export const linkRoutes: FakeRoute[] = [];
