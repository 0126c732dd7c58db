import { eq } from 'drizzle-orm';
import { Router } from 'express';
import { images } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { idParamsSchema } from '../../http/field-schemas.ts';

/** Serves images of drafts too, since the app shows them without a token; ids are unguessable. */
export function createMediaRouter({ database }: Dependencies): Router {
  const router = Router();
  router.get('/media/:id', async (request, response, next) => {
    const params = idParamsSchema.safeParse(request.params);
    if (!params.success) return next();
    const [image] = await database.select().from(images).where(eq(images.id, params.data.id));
    if (!image) return next();
    response
      .set('Cache-Control', 'public, max-age=31536000, immutable')
      .type('image/webp')
      .send(image.content);
  });
  return router;
}
