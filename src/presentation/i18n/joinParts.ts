/** Joins the parts that are present with " · ". Each part must stand on its own. */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
