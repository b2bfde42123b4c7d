import { t } from '@lingui/core/macro';
import type { ChoiceOption } from '../../molecules/Common/SegmentedControl';

/** The label starts with the visible title, so that voice control finds it. */
export function createRangeOption<Range extends string>(
  value: Range,
  title: string,
  description: string,
): ChoiceOption<Range> {
  return { value, title, label: `${title}, ${description}` };
}

export function listHistoryRangeOptions(): ChoiceOption<'7d' | '30d' | '1y' | '5y'>[] {
  return [
    createRangeOption(
      '7d',
      t({ message: '7d', comment: '7 days, in at most 4 characters' }),
      t`last 7 days`,
    ),
    createRangeOption(
      '30d',
      t({ message: '30d', comment: '30 days, in at most 4 characters' }),
      t`last 30 days`,
    ),
    createRangeOption(
      '1y',
      t({ message: '1y', comment: '1 year, in at most 4 characters' }),
      t({ message: 'last year', context: 'the past 12 months' }),
    ),
    createRangeOption(
      '5y',
      t({ message: '5y', comment: '5 years, in at most 4 characters' }),
      t`last 5 years`,
    ),
  ];
}
