import { t } from '@lingui/core/macro';
import type { Qualifier } from '../../../domain/shared/Qualifier';
import {
  CSV_MEANS_NOTICE,
  getDataSourceName,
  listCreditNames,
} from '../../../domain/sources/Provider';
import { endSentence } from '../../i18n/joinParts';
import type { Attribution, Figure } from './Figure';
import { getQualifierLabel } from './qualifiers';

export const APP_NAME = 'Wattvane';

/** "GIE AGSI, Eurostat". */
export function formatSourceNames(sourceIds: readonly string[]): string {
  return sourceIds.map(getDataSourceName).join(', ');
}

function translateCreditName(name: string): string {
  if (name !== CSV_MEANS_NOTICE) return name;
  return t({
    message: 'means computed by the app',
    comment: 'Averages. Follows the names in "Source: OMIE, means computed by the app"',
  });
}

/** "Source: GIE AGSI, via Wattvane", for the names from `listCreditNames`. */
export function formatSourceLine(creditNames: readonly string[]): string {
  const sources = creditNames.map(translateCreditName).join(', ') || APP_NAME;
  return creditNames.length > 0 ? t`Source: ${sources}, via Wattvane` : t`Source: ${sources}`;
}

/** "5 January 2027 (estimate, partial)". */
export function appendQualifiers(text: string, qualifiers: readonly Qualifier[]): string {
  return qualifiers.length > 0 ? `${text} (${qualifiers.map(getQualifierLabel).join(', ')})` : text;
}

/** A sentence that can be quoted on its own, with place, period, qualifiers and source. */
export function formatQuote(figure: Figure, { sourceIds, notice }: Attribution): string {
  const prefix = notice ? `${notice}: ` : '';
  const sourceLine = formatSourceLine(listCreditNames(sourceIds, figure.priceZones));
  const statement = endSentence(appendQualifiers(figure.statement, figure.qualifiers));
  return `${prefix}${statement} ${sourceLine}.`;
}
