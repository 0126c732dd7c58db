import { defineRoute } from '../../http/define-route.ts';
import { appearanceOptionsSchema } from './schemas.ts';
import { appearanceOptions } from './service.ts';

export const appearanceRoutes = [
  defineRoute(
    {
      operationId: 'getAppearanceOptions',
      summary: 'Get the resolved page colors of every accent and theme',
      method: 'get',
      path: '/appearance-options',
      access: 'public',
      response: { status: 200, schema: appearanceOptionsSchema },
    },
    () => appearanceOptions,
  ),
];
