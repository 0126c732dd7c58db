// The code points of the zero in the Arabic-Indic, Persian, Devanagari and Bengali digit sets.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6];

/** Converts the digits that a localised keypad produces, full-width ones included, to ASCII. */
export function convertDigitsToAscii(text: string): string {
  return text.normalize('NFKC').replace(/\p{Nd}/gu, (digit) => {
    const codePoint = digit.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? digit : String(codePoint - zero);
  });
}
