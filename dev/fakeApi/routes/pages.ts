import type { FakeRoute } from '../route';

export const pageRoutes: FakeRoute[] = [];
