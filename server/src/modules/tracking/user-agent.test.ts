import { expect, test } from 'vitest';
import { classifyUserAgent } from './user-agent.ts';

const IOS_WEB_VIEW =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 18_5 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Mobile/15E148';
const ANDROID_WEB_VIEW =
  'Mozilla/5.0 (Linux; Android 14; SM-S918B Build/UP1A.231005.007; wv) AppleWebKit/537.36 (KHTML, like Gecko) Version/4.0 Chrome/138.0.7204.157 Mobile Safari/537.36';

test.each([
  `${IOS_WEB_VIEW} Instagram 389.0.0.29.87 (iPhone15,2; iOS 18_5; en_GB; en-GB; scale=3.00; 1179x2556; 761234567; IABMV/1)`,
  `${ANDROID_WEB_VIEW} Instagram 389.0.0.49.87 Android (34/14; 450dpi; 1080x2316; samsung; SM-S918B; dm3q; qcom; en_GB; 763654321)`,
  `${ANDROID_WEB_VIEW} Instagram 389.0.0.49.87 Android (35/15; 420dpi; 1080x2400; Google/google; Pixel 8; shiba; shiba; en_GB; 763654321)`,
  `${IOS_WEB_VIEW} musical_ly_40.8.0 JsSdk/2.0 NetType/WIFI Channel/App Store ByteLocale/en Region/GB isDarkMode/0 WKWebView/1 RevealType/Dialog BytedanceWebview/d8a21c6`,
  `${ANDROID_WEB_VIEW} trill_400803 JsSdk/1.0 NetType/WIFI Channel/googleplay AppName/musical_ly app_version/40.8.3 ByteLocale/en Region/GB BytedanceWebview/d8a21c6`,
  `${IOS_WEB_VIEW} [FBAN/FBIOS;FBAV/522.0.0.37.97;FBBV/756351234;FBDV/iPhone15,2;FBMD/iPhone;FBSN/iOS;FBSV/18.5;FBSS/3;FBID/phone;FBLC/en_GB;FBOP/5]`,
  `${ANDROID_WEB_VIEW} [FB_IAB/FB4A;FBAV/522.0.0.52.96;IABMV/1;]`,
])('the in-app browser %# is a mobile visitor', (userAgent) => {
  expect(classifyUserAgent(userAgent)).toBe('mobile');
});

test.each([
  ['desktop', 'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:143.0) Gecko/20100101 Firefox/143.0'],
  [
    'tablet',
    'Mozilla/5.0 (iPad; CPU OS 17_7 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/17.7 Mobile/15E148 Safari/604.1',
  ],
  [
    'other',
    'Mozilla/5.0 (SMART-TV; Linux; Tizen 6.0) AppleWebKit/537.36 (KHTML, like Gecko) SamsungBrowser/4.0 Chrome/76.0.3809.146 TV Safari/537.36',
  ],
])('a browser is classified as %s', (expectedDevice, userAgent) => {
  expect(classifyUserAgent(userAgent)).toBe(expectedDevice);
});

test.each([
  '',
  'curl/8.5.0',
  'Mozilla/5.0 (compatible; Googlebot/2.1; +http://www.google.com/bot.html)',
  'facebookexternalhit/1.1 (+http://www.facebook.com/externalhit_uatext.php)',
  'WhatsApp/2.23.20.0 A',
  'TelegramBot (like TwitterBot)',
  'Slackbot-LinkExpanding 1.0 (+https://api.slack.com/robots)',
  'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_11_1) AppleWebKit/601.2.4 (KHTML, like Gecko) Version/9.0.1 Safari/601.2.4 facebookexternalhit/1.1 Facebot Twitterbot/1.0',
])('"%s" is a bot', (userAgent) => {
  expect(classifyUserAgent(userAgent)).toBe('bot');
});
