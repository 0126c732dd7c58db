import type { Policy } from '@/api';
import { spacing, type ThemeColors } from '@/theme';
import { describePolicyUpdate } from './policies';

/**
 * `bodyHtml` is rendered by the server from Markdown, with raw HTML escaped. `-apple-system-body`
 * follows the iOS text size; Android's web view scales text by itself.
 */
export function buildPolicyDocument(
  policy: Policy,
  colors: ThemeColors,
  bottomInset: number,
): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<style>
html { font: 17px system-ui, sans-serif; font: -apple-system-body; background: ${colors.background}; }
body { margin: 0; padding: 0 ${spacing.lg}px ${spacing.lg + bottomInset}px; line-height: 1.5; color: ${colors.text}; overflow-wrap: break-word; }
h1, h2, h3 { margin: 1.5em 0 0.4em; font-size: 1.18em; line-height: 1.25; }
p, ul, ol { margin: 0 0 0.8em; }
ul, ol { padding-left: 1.2em; }
li { margin-bottom: 0.5em; }
li::marker, a { color: ${colors.primaryText}; }
strong { font-weight: 600; }
.updated { font-size: 0.88em; color: ${colors.textMuted}; }
</style>
</head>
<body><p class="updated">${describePolicyUpdate(policy)}</p>${policy.bodyHtml}</body>
</html>`;
}
