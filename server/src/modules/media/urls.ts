import type { Config } from '../../config.ts';

export function buildImageUrl(config: Config, imageId: string | null): string | null {
  return imageId && `${config.PUBLIC_BASE_URL}/media/${imageId}`;
}
