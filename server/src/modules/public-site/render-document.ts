import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Eta } from 'eta';
import type { Config } from '../../config.ts';
import { appearanceOptions, resolvePageColors } from '../appearance/service.ts';
import type { ProfileRow } from '../profiles/ownership.ts';

export interface HtmlDocument {
  html: string;
  contentSecurityPolicy: string;
}

export type Appearance = Pick<ProfileRow, 'theme' | 'accent' | 'buttonShape'>;

interface DocumentOptions {
  template: string;
  content: object;
  /** Inlined after `base.css`. */
  stylesheetNames: (keyof typeof stylesheets)[];
  title: string;
  appearance: Appearance;
  /** The icon and the Open Graph image. */
  logoUrl?: string | null;
  logoPlaceholderUrl?: string | null;
  /** Present on pages that search engines and chat apps should describe. */
  metadata?: { canonicalUrl: string; description: string };
  /** Present on pages that show an owner's content. */
  reportUrl?: string;
}

const eta = new Eta({
  views: path.join(import.meta.dirname, 'templates'),
  cache: true,
  rmWhitespace: true,
});

/** Reads a stylesheet without its comments and indentation. */
function readStylesheet(name: string): string {
  return readFileSync(path.join(import.meta.dirname, 'styles', `${name}.css`), 'utf8')
    .replace(/\/\*.*?\*\//gs, '')
    .replace(/\s+/g, ' ')
    .replace(/ ?([{};]) ?/g, '$1');
}

const baseStylesheet = readStylesheet('base');
const stylesheets = {
  profile: readStylesheet('profile'),
  items: readStylesheet('items'),
  article: readStylesheet('article'),
  notice: readStylesheet('notice'),
};

export function renderDocument(config: Config, options: DocumentOptions): HtmlDocument {
  const { theme, accent, buttonShape } = options.appearance;
  const colors = resolvePageColors(theme, accent);
  const variables = Object.entries({
    ...colors,
    radius: `${appearanceOptions.buttonRadii[buttonShape]}px`,
    colorScheme: theme === 'light' ? 'light' : 'dark',
    logoPlaceholder: options.logoPlaceholderUrl ? `url(${options.logoPlaceholderUrl})` : 'none',
  });
  const styles = [
    `:root{${variables.map(([name, value]) => `--${name}:${value}`).join(';')}}`,
    baseStylesheet,
    ...options.stylesheetNames.map((name) => stylesheets[name]),
  ].join('');
  return {
    html: eta.render('document', {
      ...options,
      baseUrl: config.PUBLIC_BASE_URL,
      colors,
      styles,
      body: eta.render(options.template, options.content),
    }),
    contentSecurityPolicy: [
      "default-src 'none'",
      `style-src 'sha256-${hash('sha256', styles, 'base64')}'`,
      `img-src 'self' ${config.PUBLIC_BASE_URL} data:`,
      "base-uri 'none'",
      "form-action 'none'",
      "frame-ancestors 'none'",
    ].join('; '),
  };
}
