import type { Messages } from '@lingui/core';

export interface Catalog {
  messages: Messages;
  /** Country names by ISO 3166-1 code. */
  areaNames: Record<string, string>;
}

export interface Language {
  /** ISO 639-1. */
  code: string;
  /** Further device languages that this one serves. */
  otherCodes?: readonly string[];
  /** The language's name for itself. */
  nativeName: string;
  /** Set where numbers and dates must not follow the device's region. */
  fixedLocale?: string;
  /** Evaluates the catalog, which start-up does for the active language alone. */
  loadCatalog(): Catalog;
}

/** The first is the fallback. */
export type LanguageList = readonly [Language, ...Language[]];

/** The first of `preferredCodes` that the app has. */
export function resolveLanguage(
  languages: LanguageList,
  preferredCodes: readonly (string | null)[],
): Language {
  const matches = preferredCodes.flatMap((code) =>
    languages.filter((language) =>
      [language.code, ...(language.otherCodes ?? [])].includes(code ?? ''),
    ),
  );
  return matches[0] ?? languages[0];
}

/** The BCP 47 tag that numbers and dates follow, such as `de-CH`. */
export function resolveLocale({ code, fixedLocale }: Language, regionCode: string | null): string {
  return fixedLocale ?? (regionCode ? `${code}-${regionCode}` : code);
}
