import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { Config } from '../../config.ts';
import type { pages } from '../../db/schema/index.ts';
import { normalizeText } from '../../lib/text.ts';
import { textRules } from '../../limits.ts';
import { getCountryName } from '../countries/service.ts';
import { formatPrice } from '../currencies/service.ts';
import { buildImageUrl } from '../media/urls.ts';
import type { ProfileRow } from '../profiles/ownership.ts';
import { buildPublicUrl } from '../profiles/serialize.ts';
import type { ProfileContent } from './profile-content.ts';
import { renderDocument, type HtmlDocument } from './render-document.ts';
import { parseRichText } from './rich-text.ts';

const ITEM_EXCERPT_MAX_LENGTH = 100;

/** Returns `text` as one line, cut after `maxLength` grapheme clusters. */
function createExcerpt(text: string, maxLength: number): string {
  const line = normalizeText(text, { multiline: false });
  const excerpt = [...splitGraphemes(line)].slice(0, maxLength).join('');
  return excerpt === line ? line : `${excerpt.trimEnd()}…`;
}

function getIdentity(config: Config, profile: ProfileRow) {
  const name = profile.displayName || profile.handle;
  const [initial = ''] = splitGraphemes(name);
  return {
    name,
    initial: initial.toUpperCase(),
    logoUrl: buildImageUrl(config, profile.logoImageId),
  };
}

function buildReportUrl(config: Config, pageUrl: string): string {
  return `mailto:${config.SUPPORT_EMAIL}?subject=${encodeURIComponent(`Report: ${pageUrl}`)}`;
}

function buildItemCard(config: Config, item: ProfileContent['items'][number]) {
  return {
    name: item.name,
    kind: item.kind,
    price: item.priceMinor === null ? null : formatPrice(item.priceMinor, item.currency),
    imageUrl: buildImageUrl(config, item.imageId),
    excerpt: createExcerpt(item.description, ITEM_EXCERPT_MAX_LENGTH),
    descriptionLines: parseRichText(item.description),
  };
}

function formatAddress(address: ProfileContent['address']): string {
  if (!address) return '';
  return [address.line1, address.city, getCountryName(address.country)].filter(Boolean).join(', ');
}

/**
 * With `isPreview`, links skip `/redirect` and custom pages expand inline, so that nothing in the
 * document leads to a counted request or needs the profile to be live.
 */
export function renderProfilePage(
  config: Config,
  profile: ProfileRow,
  content: ProfileContent,
  { isPreview = false } = {},
): HtmlDocument {
  const identity = getIdentity(config, profile);
  const canonicalUrl = buildPublicUrl(config, profile.handle);
  return renderDocument(config, {
    template: 'profile',
    stylesheetNames: content.items.length > 0 ? ['profile', 'items'] : ['profile'],
    title: identity.name,
    appearance: profile,
    logoUrl: identity.logoUrl,
    logoPlaceholderUrl: content.logoPlaceholderUrl,
    metadata: {
      canonicalUrl,
      description: createExcerpt(profile.bio || profile.tagline, textRules.bio.maxLength),
    },
    reportUrl: buildReportUrl(config, canonicalUrl),
    content: {
      ...identity,
      tagline: profile.tagline,
      bioLines: profile.bio ? parseRichText(profile.bio) : null,
      links: content.links.map(({ id, title, url, starred }) => ({
        title,
        starred,
        href: isPreview ? url : `/redirect/${id}`,
      })),
      items: content.items.map((item) => buildItemCard(config, item)),
      pages: content.pages.map(({ title, slug, body }) =>
        isPreview
          ? { title, bodyLines: parseRichText(body) }
          : { title, href: `/${profile.handle}/${slug}` },
      ),
      address: formatAddress(content.address),
    },
  });
}

export function renderCustomPage(
  config: Config,
  profile: ProfileRow,
  page: typeof pages.$inferSelect,
): HtmlDocument {
  const identity = getIdentity(config, profile);
  const canonicalUrl = `${buildPublicUrl(config, profile.handle)}/${page.slug}`;
  return renderDocument(config, {
    template: 'custom-page',
    stylesheetNames: ['article'],
    title: `${page.title} · ${identity.name}`,
    appearance: profile,
    logoUrl: identity.logoUrl,
    metadata: { canonicalUrl, description: createExcerpt(page.body, textRules.bio.maxLength) },
    reportUrl: buildReportUrl(config, canonicalUrl),
    content: {
      ...identity,
      profilePath: `/${profile.handle}`,
      title: page.title,
      bodyLines: parseRichText(page.body),
    },
  });
}
