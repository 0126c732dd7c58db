import type { Config } from '../../config.ts';
import { formatLongDate } from '../../lib/clock.ts';
import { accentColors } from '../appearance/accents.ts';
import type { Policy } from '../policies/schemas.ts';
import { renderDocument, type Appearance, type HtmlDocument } from './render-document.ts';

const appearance: Appearance = { theme: 'light', accent: accentColors.cobalt, buttonShape: 'pill' };

export function renderHomePage(config: Config): HtmlDocument {
  const description = 'Your bio, links, products and services on one page, run from your phone.';
  return renderDocument(config, {
    template: 'home',
    stylesheetNames: ['notice'],
    title: 'Awning',
    appearance,
    metadata: { canonicalUrl: `${config.PUBLIC_BASE_URL}/`, description },
    content: {
      description,
      host: new URL(config.PUBLIC_BASE_URL).host,
      supportEmail: config.SUPPORT_EMAIL,
    },
  });
}

export function renderPolicyPage(config: Config, policy: Policy): HtmlDocument {
  return renderDocument(config, {
    template: 'policy',
    stylesheetNames: ['article'],
    title: `${policy.title} · Awning`,
    appearance,
    metadata: {
      canonicalUrl: `${config.PUBLIC_BASE_URL}/policies/${policy.id}`,
      description: `Awning’s ${policy.title}, version ${policy.version}.`,
    },
    content: { ...policy, publishedDate: formatLongDate(new Date(policy.publishedAt)) },
  });
}

function renderNoticePage(
  config: Config,
  content: { icon: string; title: string; message: string },
): HtmlDocument {
  return renderDocument(config, {
    template: 'notice',
    stylesheetNames: ['notice'],
    title: content.title,
    appearance,
    content,
  });
}

export function renderNotFoundPage(config: Config): HtmlDocument {
  return renderNoticePage(config, {
    icon: 'search',
    title: 'This page isn’t here',
    message:
      'Check the address for typos. If it’s right, the page may not be published at the moment.',
  });
}

export function renderUnavailablePage(config: Config): HtmlDocument {
  return renderNoticePage(config, {
    icon: 'clock',
    title: 'We’ll be right back',
    message: 'This page can’t be shown just now. Please try again in a minute.',
  });
}
