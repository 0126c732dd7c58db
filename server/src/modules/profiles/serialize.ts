import type { Config } from '../../config.ts';
import { buildImageUrl } from '../media/urls.ts';
import type { ProfileRow } from './ownership.ts';
import type { Profile } from './schemas.ts';

export function buildPublicUrl(config: Config, handle: string): string {
  return `${config.PUBLIC_BASE_URL}/${handle}`;
}

export function serializeProfile(config: Config, row: ProfileRow): Profile {
  return {
    id: row.id,
    ownerId: row.ownerId,
    handle: row.handle,
    publicUrl: buildPublicUrl(config, row.handle),
    type: row.type,
    categoryId: row.categoryId,
    displayName: row.displayName,
    tagline: row.tagline,
    logoUrl: buildImageUrl(config, row.logoImageId),
    bio: row.bio,
    bioVersion: row.bioVersion,
    status: row.status,
    theme: row.theme,
    accent: row.accent,
    buttonShape: row.buttonShape,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}
