import type { FakeRoute } from '../route';

export const itemRoutes: FakeRoute[] = [];
