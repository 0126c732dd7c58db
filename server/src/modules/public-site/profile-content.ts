import { and, eq, isNull } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { items, links, locations, pages } from '../../db/schema/index.ts';
import { linkOrder } from '../links/service.ts';
import { getLinkStatus, type LinkSchedule } from '../links/status.ts';
import type { ProfileRow } from '../profiles/ownership.ts';
import { loadLogoPlaceholder } from './logo-placeholder.ts';

export type ProfileContent = Awaited<ReturnType<typeof loadProfileContent>>;

/** Returns the first start or end after `now`, or null when the set of live links is final. */
function findNextScheduleChange(schedules: LinkSchedule[], now: Date): Date | null {
  const futureTimes = schedules
    .flatMap(({ startsAt, endsAt }) => [startsAt, endsAt])
    .flatMap((instant) => (instant && instant > now ? instant.getTime() : []));
  return futureTimes.length > 0 ? new Date(Math.min(...futureTimes)) : null;
}

/** Loads only what visitors may see at `now`, in public order. Coordinates are never selected. */
export async function loadProfileContent(database: Database, profile: ProfileRow, now: Date) {
  const profileId = profile.id;
  const [linkRows, itemRows, pageRows, [address], logoPlaceholderUrl] = await Promise.all([
    database
      .select()
      .from(links)
      .where(and(eq(links.profileId, profileId), isNull(links.deletedAt)))
      .orderBy(...linkOrder),
    database
      .select()
      .from(items)
      .where(and(eq(items.profileId, profileId), eq(items.visible, true)))
      .orderBy(items.position),
    database.select().from(pages).where(eq(pages.profileId, profileId)).orderBy(pages.position),
    database
      .select({ line1: locations.line1, city: locations.city, country: locations.country })
      .from(locations)
      .where(and(eq(locations.profileId, profileId), eq(locations.showPublic, true))),
    loadLogoPlaceholder(database, profile.logoImageId),
  ]);
  return {
    links: linkRows.filter((link) => getLinkStatus(link, now) === 'live'),
    items: itemRows,
    pages: pageRows,
    address,
    logoPlaceholderUrl,
    expiresAt: findNextScheduleChange(linkRows, now),
  };
}
