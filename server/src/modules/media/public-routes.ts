import { Router } from 'express';
import type { Dependencies } from '../../dependencies.ts';
import { idParamsSchema } from '../../http/field-schemas.ts';
import { findImageContent } from './images.ts';

/** Serves images of drafts too, since the app shows them without a token; ids are unguessable. */
export function createMediaRouter({ database }: Dependencies): Router {
  const router = Router();
  router.get('/media/:id', async (request, response, next) => {
    const params = idParamsSchema.safeParse(request.params);
    if (!params.success) return next();
    const content = await findImageContent(database, params.data.id);
    if (!content) return next();
    response
      .set('Cache-Control', 'public, max-age=31536000, immutable')
      .type('image/webp')
      .send(content);
  });
  return router;
}
