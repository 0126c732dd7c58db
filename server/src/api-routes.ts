import type { Route } from './http/define-route.ts';
import { accountRoutes } from './modules/accounts/routes.ts';
import { analyticsRoutes } from './modules/analytics/routes.ts';
import { appearanceRoutes } from './modules/appearance/routes.ts';
import { authRoutes } from './modules/auth/routes.ts';
import { bioRoutes } from './modules/bio/routes.ts';
import { categoryRoutes } from './modules/categories/routes.ts';
import { countryRoutes } from './modules/countries/routes.ts';
import { currencyRoutes } from './modules/currencies/routes.ts';
import { featureRequestRoutes } from './modules/feature-requests/routes.ts';
import { itemRoutes } from './modules/items/routes.ts';
import { linkRoutes } from './modules/links/routes.ts';
import { locationRoutes } from './modules/locations/routes.ts';
import { logoRoutes } from './modules/media/routes.ts';
import { organisationRoutes } from './modules/organisations/routes.ts';
import { pageRoutes } from './modules/pages/routes.ts';
import { policyRoutes } from './modules/policies/routes.ts';
import { profileRoutes } from './modules/profiles/routes.ts';
import { previewRoutes } from './modules/public-site/preview-routes.ts';
import { sessionRoutes } from './modules/sessions/routes.ts';

export const apiRoutes: Route[] = [
  ...accountRoutes,
  ...analyticsRoutes,
  ...appearanceRoutes,
  ...authRoutes,
  ...bioRoutes,
  ...categoryRoutes,
  ...countryRoutes,
  ...currencyRoutes,
  ...featureRequestRoutes,
  ...itemRoutes,
  ...linkRoutes,
  ...locationRoutes,
  ...logoRoutes,
  ...organisationRoutes,
  ...pageRoutes,
  ...policyRoutes,
  ...profileRoutes,
  ...previewRoutes,
  ...sessionRoutes,
];
