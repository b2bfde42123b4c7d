import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import type { GenerationInterval } from '../../../../domain/generation/generation';
import type { GenerationSlot } from '../../../../domain/generation/generationHistory';
import type { Country } from '../../../../domain/places/Country';
import { getCoverageNote } from '../../../presenters/Generation/coverage';
import { AppText } from '../../atoms/Common/AppText';

interface Props {
  country: Country;
  /** The card's interval, or the mean of its chart. */
  interval: GenerationInterval;
  /** The chart's slots. */
  slots?: readonly GenerationSlot[];
}

/** Says why the figure, or part of its chart, is incomplete. Empty if all is complete. */
export function CoverageNote({ country, interval, slots = [] }: Props): ReactElement | null {
  const slotReasons = slots.flatMap(({ mean }) => (mean ? [mean.incompleteReason] : []));
  const reason = interval.incompleteReason ?? slotReasons.findLast(Boolean);
  if (!reason) return null;

  const note = getCoverageNote(country, reason);
  return (
    <AppText variant="footnote">
      {slotReasons.includes(undefined)
        ? t({ message: `Incomplete where marked. ${note}`, comment: '{note} is a whole sentence' })
        : t({ message: `Incomplete. ${note}`, comment: '{note} is a whole sentence' })}
    </AppText>
  );
}
