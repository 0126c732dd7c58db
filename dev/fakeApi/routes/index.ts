import { accountRoutes } from './account';
import { analyticsRoutes } from './analytics';
import { appearanceRoutes } from './appearance';
import { authRoutes } from './auth';
import { bioRoutes } from './bio';
import { categoryRoutes } from './categories';
import { featureRequestRoutes } from './featureRequests';
import { itemRoutes } from './items';
import { linkRoutes } from './links';
import { logoRoutes } from './logo';
import { pageRoutes } from './pages';
import { policyRoutes } from './policies';
import { previewRoutes } from './preview';
import { privacyRoutes } from './privacy';
import { profileRoutes } from './profiles';
import { sessionRoutes } from './sessions';

export const fakeRoutes = [
  ...accountRoutes,
  ...analyticsRoutes,
  ...appearanceRoutes,
  ...authRoutes,
  ...bioRoutes,
  ...categoryRoutes,
  ...featureRequestRoutes,
  ...itemRoutes,
  ...linkRoutes,
  ...logoRoutes,
  ...pageRoutes,
  ...policyRoutes,
  ...previewRoutes,
  ...privacyRoutes,
  ...profileRoutes,
  ...sessionRoutes,
];
