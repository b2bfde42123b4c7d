import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import type { TargetLevel, TargetNote, TargetStatus } from '../../../domain/gas/storageTarget';
import type { CsvCell } from '../../../domain/shared/csv';
import type { Formatter } from '../../i18n/Formatter';
import { createDateFormatter } from '../../i18n/dateFormatter';
import { translate } from '../../i18n/translate';

const LEVEL_LABELS: Record<TargetLevel, MessageDescriptor> = {
  'met-upper': msg({ message: 'Met 90%', comment: 'Gas storage has reached this target' }),
  'met-lower': msg({ message: 'Met 80%', comment: 'Gas storage has reached this target' }),
  below: msg`Below target`,
  'no-storage': msg({ message: 'No storage', comment: 'The country has no gas storage' }),
};

const CSV_LEVELS: Record<TargetLevel, string> = {
  'met-upper': 'Met 90%',
  'met-lower': 'Met 80%',
  below: 'Below target',
  'no-storage': 'No storage',
};

const CSV_NOTES: Record<TargetNote['kind'], string> = {
  window: 'The 90% target is due between 1 Oct and 1 Dec.',
  'duty-capped': 'Storage holds at least 35% of yearly use, where the duty is capped.',
  reached: 'Reached 90% on',
};

export function getTargetLabel(level: TargetLevel): string {
  return translate(LEVEL_LABELS[level]);
}

export function formatTargetNote(note: TargetNote, formatter: Formatter): string {
  switch (note.kind) {
    case 'window':
      return t`The 90% target is due between 1 Oct and 1 Dec.`;
    case 'duty-capped':
      return t({
        message: 'Storage holds at least 35% of yearly use, where the duty is capped.',
        comment: 'The duty is the legal obligation to fill gas storage',
      });
    case 'reached': {
      const date = formatter.formatDate(note.gasDay);
      return t`Reached 90% on ${date}.`;
    }
  }
}

function formatCsvNote(note: TargetNote): string {
  if (note.kind !== 'reached') return CSV_NOTES[note.kind];
  return `${CSV_NOTES.reached} ${createDateFormatter('en').formatDate(note.gasDay)}.`;
}

/** The `status` and `statusNote` cells, which are English in every language. */
export function listStatusCells(status: TargetStatus | null): CsvCell[] {
  if (!status) return [null, null];
  return [CSV_LEVELS[status.level], status.note && formatCsvNote(status.note)];
}
