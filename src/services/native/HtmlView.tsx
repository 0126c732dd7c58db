import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { WebView, type WebViewNavigation } from 'react-native-webview';
import { useColors } from '@/theme';
import { showToast } from '@/ui';
import type { HtmlViewProps } from '../types';

const BASE_URL = 'about:blank';

export function HtmlView({ html, label }: HtmlViewProps) {
  const { t } = useTranslation();
  const colors = useColors();

  function handleNavigation({ url, navigationType }: WebViewNavigation): boolean {
    // Android asks only about followed links, and reports each of them as 'other'.
    const isInitialLoad = Platform.OS === 'ios' && navigationType === 'other';
    if (isInitialLoad || url.startsWith(`${BASE_URL}#`)) return true;
    Linking.openURL(url).catch(() => showToast(t('sharing.openLinkFailed'), 'error'));
    return false;
  }

  return (
    <WebView
      aria-label={label}
      source={{ html, baseUrl: BASE_URL }}
      originWhitelist={['*']}
      javaScriptEnabled={false}
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={handleNavigation}
      style={{ backgroundColor: colors.transparent }}
    />
  );
}
