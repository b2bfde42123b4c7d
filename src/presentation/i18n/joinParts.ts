/** Joins the parts that are present with " · ". Each part must stand on its own. */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Adds the full stop, unless a date or abbreviation at the end already has one. */
export function endSentence(text: string): string {
  return text.endsWith('.') ? text : `${text}.`;
}

/** Joins two statements, which like the result have no closing full stop of their own. */
export function joinStatements(first: string, second: string | null): string {
  return second ? `${endSentence(first)} ${second}` : first;
}
