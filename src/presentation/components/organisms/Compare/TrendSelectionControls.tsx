import type { ReactElement } from 'react';
import { AppText } from '../../atoms/Common/AppText';
import { CountryChips } from '../../molecules/Compare/CountryChips';
import type { TrendSelection } from './useTrendSelection';

interface Props {
  selection: TrendSelection;
  /** Names the chips for screen readers. */
  label: string;
  hint: string;
  /** Keeps every chip enabled at the limit, so that one tap swaps the last country. */
  canReplace?: boolean;
}

/** Chips where there are more countries than fit, and why a country has no values. */
export function TrendSelectionControls({
  selection,
  label,
  hint,
  canReplace,
}: Props): ReactElement {
  return (
    <>
      {selection.hasChoice && (
        <>
          <AppText variant="footnote">{hint}</AppText>
          <CountryChips
            isCompact
            label={label}
            countries={selection.candidates}
            selectedCodes={selection.selectedCodes}
            isLimitReached={selection.isLimitReached && !canReplace}
            onToggle={selection.toggleCode}
          />
        </>
      )}
      {selection.notes.map((note) => (
        <AppText key={note} variant="footnote">
          {note}
        </AppText>
      ))}
    </>
  );
}
