import { normalizeEmail, parseCodeInput } from './input';

test.each([
  [' 482 913', '', '482913'],
  ['004271', '', '004271'],
  ['482-913', '', '482913'],
  ['482913 is your Awning code. It works for 10 minutes.', '', '482913'],
  ['４８２９１３', '', '482913'],
  ['٤٨٢٩١٣', '', '482913'],
  ['123', '12', '123'],
  ['1', '12', '1'],
  ['12482913', '12', '482913'],
])('%j entered over %j is the code %s', (text, previousCode, expectedCode) => {
  expect(parseCodeInput(text, previousCode)).toBe(expectedCode);
});

test.each([
  ' Owner@Bakery.example ',
  'mailto:owner@bakery.example',
  '\u202aowner＠bakery.example\u202c',
])('%j is normalised', (text) => {
  expect(normalizeEmail(text)).toBe('owner@bakery.example');
});
