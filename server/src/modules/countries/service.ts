import type { Country } from './schemas.ts';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
// CLDR regions that ISO 3166-1 does not assign to a country. XK (Kosovo) stays, as addresses use it.
const NON_COUNTRY_CODE_PATTERN = /^(AC|CP|CQ|DG|EA|EU|EZ|IC|QO|TA|UN|XA|XB|ZZ)$/;

const regionNames = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });

/** `Intl.Locale` replaces a deprecated code, such as UK or YU, with its successor. */
function isCanonicalRegion(code: string): boolean {
  return new Intl.Locale(`und-${code}`).region === code;
}

// Intl cannot enumerate regions, so every two-letter code is looked up.
const countries: Country[] = LETTERS.flatMap((first) => LETTERS.map((second) => first + second))
  .filter((code) => isCanonicalRegion(code) && !NON_COUNTRY_CODE_PATTERN.test(code))
  .flatMap((code) => {
    const name = regionNames.of(code);
    return name ? [{ code, name }] : [];
  })
  .sort((first, second) => first.name.localeCompare(second.name, 'en'));
const namesByCode = new Map(countries.map(({ code, name }) => [code, name]));

/** All countries, by English name. */
export function listCountries(): Country[] {
  return countries;
}

export function isCountryCode(code: string): boolean {
  return namesByCode.has(code);
}

/** Returns the English name, or `code` itself (which may be empty) when it names no country. */
export function getCountryName(code: string): string {
  return namesByCode.get(code) ?? code;
}
