import { accountRoutes } from './account';
import { analyticsRoutes } from './analytics';
import { appearanceRoutes } from './appearance';
import { authRoutes } from './auth';
import { bioRoutes } from './bio';
import { categoryRoutes } from './categories';
import { itemRoutes } from './items';
import { linkRoutes } from './links';
import { logoRoutes } from './logo';
import { pageRoutes } from './pages';
import { previewRoutes } from './preview';
import { privacyRoutes } from './privacy';
import { profileRoutes } from './profiles';

export const fakeRoutes = [
  ...accountRoutes,
  ...analyticsRoutes,
  ...appearanceRoutes,
  ...authRoutes,
  ...bioRoutes,
  ...categoryRoutes,
  ...itemRoutes,
  ...linkRoutes,
  ...logoRoutes,
  ...pageRoutes,
  ...previewRoutes,
  ...privacyRoutes,
  ...profileRoutes,
];
