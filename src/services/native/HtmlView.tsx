import { Linking } from 'react-native';
import { WebView, type WebViewNavigation } from 'react-native-webview';
import { useColors } from '@/theme';
import type { HtmlViewProps } from '../types';

export function HtmlView({ html, baseUrl = 'about:blank', label }: HtmlViewProps) {
  const colors = useColors();

  function handleNavigation({ url, navigationType }: WebViewNavigation): boolean {
    // iOS also asks about the initial load; Android asks only about followed links.
    const isOwnDocument =
      url.startsWith(`${baseUrl}#`) || (url === baseUrl && navigationType !== 'click');
    if (!isOwnDocument) void Linking.openURL(url);
    return isOwnDocument;
  }

  return (
    <WebView
      aria-label={label}
      source={{ html, baseUrl }}
      originWhitelist={['*']}
      javaScriptEnabled={false}
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={handleNavigation}
      style={{ backgroundColor: colors.transparent }}
    />
  );
}
