import type { FakeRoute } from '../route';

export const logoRoutes: FakeRoute[] = [];
