import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Qualifier } from '../../../domain/shared/Qualifier';
import { translate } from '../../i18n/translate';

const QUALIFIER_LABELS: Record<Qualifier, MessageDescriptor> = {
  estimate: msg({ message: 'estimate', comment: 'Tag on a figure; a noun' }),
  partial: msg({ message: 'partial', comment: 'Tag on a figure: hours or borders are missing' }),
  incomplete: msg({ message: 'incomplete', comment: 'Tag on a figure: some output is unreported' }),
  running: msg({ message: 'so far', comment: 'Tag on a figure: its period has not ended' }),
  preliminary: msg({ message: 'preliminary', comment: 'Tag on a figure: it can still be revised' }),
};

const CSV_RUNNING_QUALIFIER = 'so far';

/** "partial; so far", in every language. */
export function formatCsvQualifiers(qualifiers: readonly Qualifier[]): string {
  return qualifiers
    .map((qualifier) => (qualifier === 'running' ? CSV_RUNNING_QUALIFIER : qualifier))
    .join('; ');
}

export function getQualifierLabel(qualifier: Qualifier): string {
  return translate(QUALIFIER_LABELS[qualifier]);
}
