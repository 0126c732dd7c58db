import sharp from 'sharp';
import type { Database } from '../../db/database.ts';
import { findImageContent } from '../media/images.ts';

/** The logo's width in CSS pixels. */
const PLACEHOLDER_SIZE_PIXELS = 96;
const PLACEHOLDER_QUALITY = 40;

/**
 * Returns a data URL of a small copy of the logo, which the page paints behind the logo one round
 * trip before the file arrives. A transparent logo gets none, since the copy would show through.
 */
export async function loadLogoPlaceholder(
  database: Database,
  imageId: string | null,
): Promise<string | null> {
  const content = imageId && (await findImageContent(database, imageId));
  if (!content) return null;
  const logo = sharp(content);
  if ((await logo.metadata()).hasAlpha) return null;
  const placeholder = await logo
    .resize(PLACEHOLDER_SIZE_PIXELS)
    .webp({ quality: PLACEHOLDER_QUALITY })
    .toBuffer();
  return `data:image/webp;base64,${placeholder.toString('base64')}`;
}
