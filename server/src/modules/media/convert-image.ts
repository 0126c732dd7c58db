import sharp from 'sharp';
import { ProblemError } from '../../http/problem.ts';
import { limits } from '../../limits.ts';

// Matched against the first 12 bytes in hexadecimal, so that no other decoder of sharp (SVG, TIFF,
// HEIF) ever parses an upload.
const SIGNATURE_PATTERNS = {
  jpeg: /^ffd8ff/,
  png: /^89504e470d0a1a0a/,
  webp: /^52494646.{8}57454250/,
};

function hasSupportedSignature(file: Buffer): boolean {
  const header = file.toString('hex', 0, 12);
  return Object.values(SIGNATURE_PATTERNS).some((pattern) => pattern.test(header));
}

function throwDecodingError(): never {
  throw new ProblemError('image_unsupported', 'file is truncated or corrupt');
}

/** Returns an upright square WebP of `limits.imageSizePixels`, with transparency and no metadata. */
export async function convertImage(file: Buffer): Promise<Buffer> {
  if (!hasSupportedSignature(file)) {
    throw new ProblemError('image_unsupported', 'file is not a JPEG, PNG or WebP image');
  }
  // The pixel limit is checked below, from the header, so that the error can name the dimensions.
  const image = sharp(file, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwDecodingError);
  if (width * height > limits.imageMaxPixels) {
    throw new ProblemError(
      'image_too_large',
      `file has ${width} x ${height} pixels; the limit is ${limits.imageMaxPixels}`,
    );
  }
  return image
    .resize(limits.imageSizePixels, limits.imageSizePixels, { fit: 'cover' })
    .webp()
    .toBuffer()
    .catch(throwDecodingError);
}
