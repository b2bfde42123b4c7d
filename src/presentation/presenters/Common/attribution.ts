import { getDataSourceName } from '../../../domain/sources/Provider';
import type { Attribution, Figure } from './Figure';

/** "GIE AGSI, Eurostat". */
export function formatSourceNames(sourceIds: readonly string[]): string {
  return sourceIds.map(getDataSourceName).join(', ');
}

/** "GIE AGSI, via Wattvane". */
export function formatCredit(sourceIds: readonly string[]): string {
  return sourceIds.length > 0 ? `${formatSourceNames(sourceIds)}, via Wattvane` : 'Wattvane';
}

/** A sentence that can be quoted on its own, with place, period, qualifiers and source. */
export function formatQuote(figure: Figure, { sourceIds, notice }: Attribution): string {
  const prefix = notice ? `${notice}: ` : '';
  const qualifiers = figure.qualifiers.length > 0 ? ` (${figure.qualifiers.join(', ')})` : '';
  return `${prefix}${figure.statement}${qualifiers}. Source: ${formatCredit(sourceIds)}.`;
}
