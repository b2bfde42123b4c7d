/** Lower case without accents, for searching and file names. */
function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Whether every word of `search` occurs in one of `fields`, ignoring case and accents. */
export function matchesSearch(search: string, fields: readonly (string | null)[]): boolean {
  const searchedText = foldText(fields.join(' '));
  return foldText(search)
    .split(/\s+/)
    .every((word) => searchedText.includes(word));
}
