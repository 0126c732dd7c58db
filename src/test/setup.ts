// Hermes lacks these, so code that depends on one must fail here as well.
for (const name of ['DisplayNames', 'PluralRules', 'RelativeTimeFormat']) delete Intl[name];

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [{ timeZone: 'UTC', uses24hourClock: true }]),
  getLocales: jest.fn(() => [
    {
      languageTag: 'en-GB',
      regionCode: 'GB',
      currencyCode: 'GBP',
      decimalSeparator: '.',
      digitGroupingSeparator: ',',
    },
  ]),
}));
// expo-router's testing library installs this mock, which lacks the hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
// FlashList measures native views, and the Jest setup that this version ships is broken.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));
// Dragging needs worklets and native measurements; the end-to-end tests use the real library.
jest.mock('react-native-sortables', () => require('./sortablesMock'));

const consoleMessages = [];
for (const level of ['error', 'warn']) {
  console[level] = (...parts) =>
    consoleMessages.push(
      require('node:util')
        .format(...parts)
        .slice(0, 600),
    );
}

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
});
