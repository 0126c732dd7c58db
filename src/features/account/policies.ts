import { router } from 'expo-router';
import type { Policy } from '@/api';
import { i18n } from '@/i18n';
import { formatDate } from '@/lib/dates';
import { useSessionStore } from '@/store/session';
import type { ThemeColors } from '@/theme';

export function describePolicyVersion({ version, publishedAt }: Policy): string {
  return i18n.t('account.policies.version', { version, date: formatDate(publishedAt) });
}

/** Unlike `navigateBack`, also works signed out when there is no previous screen. */
export function navigateBackFromPolicies(): void {
  if (router.canGoBack()) router.back();
  else router.replace(useSessionStore.getState().session ? '/' : '/sign-in');
}

/**
 * `bodyHtml` is rendered by the server from Markdown, with raw HTML escaped. `-apple-system-body`
 * follows the iOS text size; Android's web view scales text by itself.
 */
export function buildPolicyDocument(bodyHtml: string, colors: ThemeColors): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<style>
html { font: 17px system-ui, sans-serif; font: -apple-system-body; background: ${colors.cardTop}; }
body { margin: 0; padding: 20px; line-height: 1.5; color: ${colors.text}; overflow-wrap: break-word; }
h1, h2, h3 { margin: 1.5em 0 0.4em; font-size: 1.18em; line-height: 1.25; }
p, ul, ol { margin: 0 0 0.8em; }
ul, ol { padding-left: 1.2em; }
li { margin-bottom: 0.5em; }
li::marker, a { color: ${colors.primaryText}; }
strong { font-weight: 600; }
</style>
</head>
<body>${bodyHtml}</body>
</html>`;
}
