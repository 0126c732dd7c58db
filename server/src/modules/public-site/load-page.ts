import { and, eq } from 'drizzle-orm';
import { pages, profiles } from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { ProfileRow } from '../profiles/ownership.ts';
import type { ExpiringDocument } from './document-cache.ts';
import { loadProfileContent } from './profile-content.ts';
import { renderCustomPage, renderProfilePage } from './render-profile-pages.ts';

export async function loadProfilePage(
  { database, config, clock }: Dependencies,
  profile: ProfileRow,
  options?: { isPreview: boolean },
): Promise<ExpiringDocument> {
  const content = await loadProfileContent(database, profile, clock.now());
  const document = renderProfilePage(config, profile, content, options);
  return { document, expiresAt: content.expiresAt };
}

/** Renders the custom page with `slug` of a live profile, or without `slug` the profile's own. */
export async function loadLivePage(
  dependencies: Dependencies,
  profileId: string,
  slug: string | undefined,
): Promise<ExpiringDocument | undefined> {
  const { database, config } = dependencies;
  const [profile] = await database
    .select()
    .from(profiles)
    .where(and(eq(profiles.id, profileId), eq(profiles.status, 'live')));
  if (!profile) return undefined;
  if (slug === undefined) return loadProfilePage(dependencies, profile);

  const [page] = await database
    .select()
    .from(pages)
    .where(and(eq(pages.profileId, profileId), eq(pages.slug, slug)));
  return page && { document: renderCustomPage(config, profile, page) };
}
