import { render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import '@/i18n';
import { useToastStore } from '@/ui';
import { HtmlView } from './HtmlView';

jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));

const linkNavigationType = Platform.OS === 'ios' ? 'click' : 'other';

beforeEach(() => Linking.openURL.mockReset().mockResolvedValue(true));

/** Returns whether the web view may load `url` itself. */
async function requestNavigation(url, navigationType = linkNavigationType) {
  await render(<HtmlView html="<p>Bread</p>" label="Page" />);
  return screen.getByLabelText('Page').props.onShouldStartLoadWithRequest({ url, navigationType });
}

// Android does not ask about the initial load.
if (Platform.OS === 'ios') {
  test('the initial load is allowed', async () => {
    expect(await requestNavigation('about:blank', 'other')).toBe(true);
  });
}

test.each(['https://bakery.example/menu', 'https://awning.example'])(
  'a link to %s opens outside the web view',
  async (url) => {
    expect(await requestNavigation(url)).toBe(false);
    expect(Linking.openURL).toHaveBeenCalledWith(url);
  },
);

test('a link that no app handles shows a message', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));

  await requestNavigation('mailto:hello@bakery.example');

  expect(useToastStore.getState().toast.message).toMatch(/No app on this phone/);
});
