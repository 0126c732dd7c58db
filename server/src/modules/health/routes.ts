import { Router } from 'express';
import type { Dependencies } from '../../dependencies.ts';

export function createHealthRouter({ database, logger }: Dependencies): Router {
  return Router().get('/health', async (_request, response) => {
    response.set('Cache-Control', 'no-store');
    try {
      await database.$client.query('select 1');
      response.json({ status: 'ok' });
    } catch (error) {
      logger.error({ error }, 'Health check failed');
      response.status(503).json({ status: 'database_unavailable' });
    }
  });
}
