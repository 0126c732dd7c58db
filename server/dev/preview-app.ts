import cors from 'cors';
import express, { type Express } from 'express';
import { createApp } from '../src/app.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { API_BASE_PATH } from '../src/http/api-router.ts';

/** The real app, with CORS on the API for the browser preview. Phones do not need CORS. */
export function createPreviewApp(dependencies: Dependencies): Express {
  return express()
    .use(API_BASE_PATH, cors({ maxAge: 600 }))
    .use(createApp(dependencies));
}
