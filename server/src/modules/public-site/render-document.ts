import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Eta } from 'eta';
import type { PageColors } from '../appearance/schemas.ts';

export interface HtmlDocument {
  html: string;
  contentSecurityPolicy: string;
}

interface DocumentOptions {
  template: string;
  title: string;
  colors: PageColors;
  /** Present on pages that search engines and chat apps should describe. */
  metadata?: { canonicalUrl: string; description: string };
  content: object;
}

const templatesDirectory = path.join(import.meta.dirname, 'templates');
const eta = new Eta({ views: templatesDirectory, cache: true, rmWhitespace: true });
const sharedStyles = readFileSync(path.join(templatesDirectory, 'styles.css'), 'utf8');

export function renderDocument({ template, content, ...head }: DocumentOptions): HtmlDocument {
  const variables = Object.entries(head.colors).map(([name, value]) => `--${name}:${value}`);
  const styles = `:root{${variables.join(';')}}${sharedStyles}`;
  return {
    html: eta.render('document', { ...head, styles, body: eta.render(template, content) }),
    contentSecurityPolicy: [
      "default-src 'none'",
      `style-src 'sha256-${hash('sha256', styles, 'base64')}'`,
      "img-src 'self' data:",
      "base-uri 'none'",
      "form-action 'none'",
      "frame-ancestors 'none'",
    ].join('; '),
  };
}
