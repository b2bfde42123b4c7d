import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { TargetLevel, TargetNote, TargetStatus } from '../../../domain/gas/storageTarget';
import type { CsvCell } from '../../../domain/shared/csv';
import type { Formatter } from '../../i18n/Formatter';
import { createDateFormatter, type DateFormatter } from '../../i18n/dateFormatter';
import { translate } from '../../i18n/translate';
import { translateToEnglish } from '../../i18n/translateToEnglish';

const LEVEL_LABELS: Record<TargetLevel, MessageDescriptor> = {
  'met-upper': msg({ message: 'Met 90%', comment: 'Gas storage has reached this target' }),
  'met-lower': msg({ message: 'Met 80%', comment: 'Gas storage has reached this target' }),
  below: msg`Below target`,
  'no-storage': msg({ message: 'No storage', comment: 'The country has no gas storage' }),
};

export function getTargetLabel(level: TargetLevel): string {
  return translate(LEVEL_LABELS[level]);
}

function getNoteMessage(note: TargetNote, { formatDate }: DateFormatter): MessageDescriptor {
  switch (note.kind) {
    case 'window':
      return msg`The 90% target is due between 1 Oct and 1 Dec.`;
    case 'duty-capped':
      return msg({
        message: 'Storage holds at least 35% of yearly use, where the duty is capped.',
        comment: 'The duty is the legal obligation to fill gas storage',
      });
    case 'reached': {
      const date = formatDate(note.gasDay);
      return msg`Reached 90% on ${date}.`;
    }
  }
}

export function formatTargetNote(note: TargetNote, formatter: Formatter): string {
  return translate(getNoteMessage(note, formatter));
}

/** The `status` and `statusNote` cells, which are English in every language. */
export function listStatusCells(status: TargetStatus | null): CsvCell[] {
  if (!status) return [null, null];
  const noteMessage = status.note && getNoteMessage(status.note, createDateFormatter('en'));
  return [
    translateToEnglish(LEVEL_LABELS[status.level]),
    noteMessage && translateToEnglish(noteMessage),
  ];
}
