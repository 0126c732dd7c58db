import type { HtmlViewProps } from '@/services';

export function HtmlView({ html, label }: HtmlViewProps) {
  return (
    <iframe
      title={label}
      srcDoc={html.replace('<head>', '<head><base target="_blank">')}
      sandbox="allow-popups allow-popups-to-escape-sandbox allow-same-origin"
      style={{ flex: 1, width: '100%', border: 0 }}
    />
  );
}
