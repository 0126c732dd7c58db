import { expect, test } from 'vitest';
import { parseDomain, parseHandle } from './argument-parsers.ts';

test.each([
  [' @Bakery.EXAMPLE ', 'bakery.example'],
  ['bäckerei.example', 'xn--bckerei-5wa.example'],
])('domain %j is parsed as %s', (value, expectedDomain) => {
  expect(parseDomain(value)).toBe(expectedDomain);
});

test.each(['', 'bakery', 'https://bakery.example', 'owner@bakery.example', '*.bakery.example'])(
  'domain %j is rejected',
  (value) => {
    expect(() => parseDomain(value)).toThrow('Expected an email domain');
  },
);

test.each([
  ' Clay-Club',
  '@clay-club',
  'awning.example/clay-club',
  'https://awning.example/clay-club/prices?source=mail',
])('%j names the handle clay-club', (value) => {
  expect(parseHandle(value)).toBe('clay-club');
});
