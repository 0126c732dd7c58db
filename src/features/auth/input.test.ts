import { findCodeInText, normalizeEmail, parseCodeInput } from './input';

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
  ' 482 913',
  '482-913',
  '４８２９１３',
  '482913 is your Awning code',
  'For 10 minutes, your code is 482913.',
])('%j contains the code', (text) => {
  expect(findCodeInText(text)).toBe('482913');
});

test.each(['+44 1632 960000', '4829137', 'INV482913', '10.01.27', '12 loaves, 3456 buns', ''])(
  '%j contains no code',
  (text) => {
    expect(findCodeInText(text)).toBeUndefined();
  },
);

test.each([
  ' Owner@Bakery.example ',
  'mailto:owner@bakery.example',
  '\u202aowner＠bakery.example\u202c',
])('%j is normalised', (text) => {
  expect(normalizeEmail(text)).toBe('owner@bakery.example');
});
