import type { HtmlViewProps } from '@/services';

export function HtmlView({ html, baseUrl, label }: HtmlViewProps) {
  const baseTag = `<base target="_blank"${baseUrl ? ` href="${encodeURI(baseUrl)}"` : ''}>`;
  return (
    <iframe
      title={label}
      srcDoc={html.replace('<head>', `<head>${baseTag}`)}
      sandbox="allow-popups allow-popups-to-escape-sandbox allow-same-origin"
      style={{ flex: 1, width: '100%', border: 0 }}
    />
  );
}
