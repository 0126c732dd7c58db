export function removeDiacritics(text: string): string {
  return text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
}

function foldText(text: string): string {
  return removeDiacritics(text).toLowerCase().replace(/[-'’]/g, '');
}

/** True when `text` contains every word of `searchText`, ignoring case, accents and hyphens. */
export function matchesSearch(text: string, searchText: string): boolean {
  const foldedText = foldText(text);
  return foldText(searchText)
    .split(/\s+/)
    .every((word) => foldedText.includes(word));
}
