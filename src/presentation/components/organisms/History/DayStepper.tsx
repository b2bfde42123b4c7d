import type { ReactElement } from 'react';
import { addYears } from '../../../../domain/time/calendar';
import { useMarketDate } from '../../../hooks/App/useMarketDate';
import { DateStepper } from '../Picker/DateStepper';

interface Props {
  /** Null is today. */
  date: string | null;
  /** Names what the card shows in place of today. */
  currentTitle: string;
  onChange(date: string): void;
}

/** A card's choice of a day, for a year back. */
export function DayStepper({ date, currentTitle, onChange }: Props): ReactElement {
  const today = useMarketDate();
  return (
    <DateStepper
      isInCard
      dateRange={{ from: addYears(today, -1), to: today }}
      date={date ?? today}
      title={date === null ? currentTitle : undefined}
      onChange={onChange}
    />
  );
}
