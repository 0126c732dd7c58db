import { hash } from 'node:crypto';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import type { Request, Response } from 'express';
import type { HtmlDocument } from './render-document.ts';

export interface EncodedDocument {
  bodies: { br: Buffer; gzip: Buffer; identity: Buffer };
  etag: string;
  contentSecurityPolicy: string;
}

// The default quality, 11, blocks the event loop for too long on a large page.
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } };

/** Compresses `document` once, so that sending it any number of times costs no further work. */
export function encodeDocument({ html, contentSecurityPolicy }: HtmlDocument): EncodedDocument {
  const identity = Buffer.from(html);
  return {
    // zlib returns views of 16 kB chunks; a copy lets a cached page hold only its own bytes.
    bodies: {
      br: Buffer.from(brotliCompressSync(identity, BROTLI_OPTIONS)),
      gzip: Buffer.from(gzipSync(identity)),
      identity,
    },
    etag: `W/"${hash('sha1', identity, 'base64url')}"`,
    contentSecurityPolicy,
  };
}

function selectEncoding(request: Request): keyof EncodedDocument['bodies'] {
  // One call with both names would follow the header's order, in which browsers put gzip first.
  if (request.acceptsEncodings('br')) return 'br';
  return request.acceptsEncodings('gzip') ? 'gzip' : 'identity';
}

/** `no-cache` makes every visit reach the server; Express answers 304 when the ETag matches. */
export function sendDocument(
  response: Response,
  document: EncodedDocument,
  cacheControl: 'no-cache' | 'no-store' = 'no-cache',
): void {
  const encoding = selectEncoding(response.req);
  if (encoding !== 'identity') response.setHeader('Content-Encoding', encoding);
  response
    .setHeader('Content-Type', 'text/html; charset=utf-8')
    .setHeader('Content-Security-Policy', document.contentSecurityPolicy)
    .setHeader('Cache-Control', cacheControl)
    .setHeader('Vary', 'Accept-Encoding')
    .setHeader('ETag', document.etag)
    .send(document.bodies[encoding]);
}
