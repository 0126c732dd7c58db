import testCases from '../../../server/test-cases.json';
import { getLinkStatus } from './status';
import { addUrlScheme, findLinkUrlViolation, findUrlInputViolation } from './url';

test.each(testCases.linkStatus)(
  'status equals the server: $name',
  ({ now, status, ...schedule }) => {
    expect(getLinkStatus(schedule, Date.parse(now))).toBe(status);
  },
);

test.each(testCases.linkUrl)('URL rule equals the server: $name', ({ input, violation }) => {
  expect(findLinkUrlViolation(input.trim())).toBe(violation);
});

test.each(testCases.linkUrl.filter(({ input }) => !input.trim().includes(' ')))(
  'without spaces, the form accepts what the server does: $name',
  ({ input, violation }) => {
    expect(findUrlInputViolation(input) === null).toBe(violation === null);
  },
);

test.each([
  ['bakery.example/Menu?id=aB3', 'https://bakery.example/Menu?id=aB3'],
  ['  www.bakery.example \n', 'https://www.bakery.example'],
  ['bakery.example:8443/menu', 'https://bakery.example:8443/menu'],
  ['bäckerei.example:8443', 'https://bäckerei.example:8443'],
  ['http://[2001:db8::1]:8080/menu', 'http://[2001:db8::1]:8080/menu'],
  ['wiki.example/Rye_(grain)?at=41,8', 'https://wiki.example/Rye_(grain)?at=41,8'],
  ['//bakery.example', 'https://bakery.example'],
  ['video.example/@bakery', 'https://video.example/@bakery'],
  ['go.example/?to=https://bakery.example', 'https://go.example/?to=https://bakery.example'],
  ['HTTP://Bakery.example', 'HTTP://Bakery.example'],
])('%j is accepted and sent as %s', (input, expectedUrl) => {
  expect(findUrlInputViolation(input)).toBeNull();
  expect(addUrlScheme(input)).toBe(expectedUrl);
});

test.each([
  [' ', 'required'],
  ['hello@bakery.example', 'email_address'],
  ['mailto:hello@bakery.example', 'email_address'],
  ['tel:441632960000', 'phone_number'],
  ['+44 1632 960000', 'phone_number'],
  ['javascript:alert(1)', 'url_scheme_unsupported'],
  ['hello@bakery.example/menu', 'url_has_credentials'],
  ['www,bakery.example', 'host_has_comma'],
  ['bakery.example,', 'host_has_comma'],
  ['(bakery.example)', 'host_has_punctuation'],
  ['"bakery.example/menu"', 'host_has_punctuation'],
  ['@rye.bakery', 'social_handle'],
  ['https://bakery.example/menu Check this out', 'has_whitespace'],
  ['menu', 'invalid'],
  ['https//bakery.example', 'invalid'],
  ['https://https://bakery.example', 'invalid'],
])('%j is refused as %s', (input, expectedViolation) => {
  expect(findUrlInputViolation(input)).toBe(expectedViolation);
});

test('the added scheme counts toward the length limit', () => {
  expect(findUrlInputViolation('bakery.example/'.padEnd(2048, 'a'))).toBe('too_long');
});
