import * as fc from 'fast-check';
import { limits, patterns } from '@/api';
import { suggestSlug } from './slug';

test.each([
  ['  Our Story! ', 'our-story'],
  ['Crème brûlée', 'creme-brulee'],
  ['GROẞE Straße', 'grosse-strasse'],
  ['Smørrebrød på Ærø', 'smorrebrod-pa-aero'],
  ['Łódź', 'lodz'],
  ['İyi fırın', 'iyi-firin'],
  ['Đặt bánh', 'dat-banh'],
  ['What’s on', 'whats-on'],
  ['Q&A 🥐', 'q-and-a'],
  ['私たちの物語', 'page'],
  ['', ''],
])('the title %j gives the slug %j', (title, expectedSlug) => {
  expect(suggestSlug(title, [])).toBe(expectedSlug);
});

test('a taken slug gets the first free number', () => {
  expect(suggestSlug('قصتنا', ['page', 'page-2'])).toBe('page-3');
});

test('any title gives a slug that the server accepts', () => {
  const titles = fc
    .string({ unit: 'grapheme', size: 'large' })
    .filter((title) => title.trim() !== '');
  const property = fc.property(titles, (title) => {
    const slug = suggestSlug(title, [suggestSlug(title, [])]);
    expect(slug).toMatch(new RegExp(patterns.slug));
    expect(slug.length).toBeLessThanOrEqual(limits.slugMaxLength);
  });
  fc.assert(property, { seed: 1 });
});

test('a long slug is shortened to fit its number', () => {
  expect(suggestSlug('a'.repeat(80), ['a'.repeat(60)])).toBe(`${'a'.repeat(58)}-2`);
});
