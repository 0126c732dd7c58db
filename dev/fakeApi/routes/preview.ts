import type { FakeRoute } from '../route';

export const previewRoutes: FakeRoute[] = [];
