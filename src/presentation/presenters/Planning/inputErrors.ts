import { plural, t } from '@lingui/core/macro';
import type { InputError } from '../../../domain/planning/typedValues';
import type { Formatter } from '../../i18n/Formatter';
import { formatTypedNumber } from './applianceLabels';

export function formatInputError(error: InputError, formatter: Formatter): string {
  switch (error.code) {
    case 'missing':
      return t({ message: 'Fill this in.', comment: 'Under an empty form field' });
    case 'not-a-number':
      return t`Enter a number, such as 17.2 or 17,2.`;
    case 'not-a-time':
      return t`Enter a time, such as 7 or 0730.`;
    case 'not-a-quarter-hour':
      return t`Use a full quarter hour, such as 06:00 or 06:15.`;
    case 'duplicate-name':
      return t`Another appliance has this name.`;
    case 'ambiguous':
      return t`That could mean thousands or decimals. Use at most two decimals.`;
    case 'too-precise': {
      const { decimals } = error;
      return plural(decimals, { one: 'Use at most # decimal.', other: 'Use at most # decimals.' });
    }
    case 'out-of-range': {
      const min = formatTypedNumber(error.min, formatter);
      const max = formatTypedNumber(error.max, formatter);
      return t`Enter a number from ${min} to ${max}.`;
    }
    case 'unknown-unit': {
      const { unit } = error;
      return t`“${unit}” is not this field’s unit.`;
    }
    case 'run-length': {
      const { minMinutes, maxHours } = error;
      return t`A run must last from ${minMinutes} min to ${maxHours} h.`;
    }
    case 'overlap': {
      const number = error.periodIndex + 1;
      return t`These hours overlap period ${number}.`;
    }
  }
}

export function getUnsavedMessage(): string {
  return t`Your change is not saved yet. Tap to finish it.`;
}
