import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { Config } from '../../config.ts';
import { normalizeText } from '../../lib/text.ts';
import { accentColors } from '../appearance/accents.ts';
import { resolvePageColors } from '../appearance/service.ts';
import type { ProfileRow } from '../profiles/ownership.ts';
import { buildPublicUrl } from '../profiles/serialize.ts';
import { renderDocument, type HtmlDocument } from './render-document.ts';
import { parseRichText } from './rich-text.ts';

export function renderProfilePage(config: Config, profile: ProfileRow): HtmlDocument {
  const name = profile.displayName || profile.handle;
  const [initial = ''] = splitGraphemes(name);
  return renderDocument({
    template: 'profile',
    title: name,
    colors: resolvePageColors(profile.theme, profile.accent),
    metadata: {
      canonicalUrl: buildPublicUrl(config, profile.handle),
      description: normalizeText(profile.bio || profile.tagline, { multiline: false }),
    },
    content: {
      name,
      initial: initial.toUpperCase(),
      tagline: profile.tagline,
      bioLines: profile.bio ? parseRichText(profile.bio) : null,
    },
  });
}

function renderNoticePage(title: string, message: string): HtmlDocument {
  const colors = resolvePageColors('light', accentColors.cobalt);
  return renderDocument({ template: 'notice', title, colors, content: { title, message } });
}

export const notFoundPage = renderNoticePage(
  'This page isn’t here',
  'Check the address for typos. If it’s right, the page may not be published at the moment.',
);

export const unavailablePage = renderNoticePage(
  'We’ll be right back',
  'This page can’t be shown just now. Please try again in a minute.',
);
