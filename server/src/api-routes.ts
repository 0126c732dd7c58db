import type { Route } from './http/define-route.ts';
import { accountRoutes } from './modules/accounts/routes.ts';
import { appearanceRoutes } from './modules/appearance/routes.ts';
import { authRoutes } from './modules/auth/routes.ts';
import { bioRoutes } from './modules/bio/routes.ts';
import { categoryRoutes } from './modules/categories/routes.ts';
import { profileRoutes } from './modules/profiles/routes.ts';
import { previewRoutes } from './modules/public-site/preview-routes.ts';
import { sessionRoutes } from './modules/sessions/routes.ts';
import { featureRequestRoutes } from './modules/feature-requests/routes.ts';
import { organisationRoutes } from './modules/organisations/routes.ts';
import { policyRoutes } from './modules/policies/routes.ts';
import { analyticsRoutes } from './modules/analytics/routes.ts';

export const apiRoutes: Route[] = [
  ...accountRoutes,
  ...appearanceRoutes,
  ...authRoutes,
  ...bioRoutes,
  ...categoryRoutes,
  ...profileRoutes,
  ...previewRoutes,
  ...sessionRoutes,
  ...featureRequestRoutes,
  ...organisationRoutes,
  ...policyRoutes,
  ...analyticsRoutes,
];
