import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import { limits } from '../limits.ts';
import { createFieldError, ProblemError } from './problem.ts';

const parseMultipartBody = promisify(
  multer({
    storage: multer.memoryStorage(),
    limits: { fileSize: limits.imageMaxBytes, files: 1, fields: 0 },
  }).single('file'),
);

/** Buffers the multipart field `file`. Call it only after the request is authenticated. */
export async function readUploadedFile(request: Request, response: Response): Promise<Buffer> {
  try {
    await parseMultipartBody(request, response);
  } catch (error) {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new ProblemError('image_too_large', `file exceeds ${limits.imageMaxBytes} bytes`);
    }
    throw new ProblemError('request_malformed', 'Expected a multipart body with one field: file');
  }
  if (!request.file) {
    throw createFieldError({ field: 'file', code: 'required' }, 'expected a multipart file');
  }
  return request.file.buffer;
}
