import { useMemo, useRef, useState, type RefObject } from 'react';
import type { FlatList } from 'react-native';
import { CARD_GAP } from '../../components/theme/metrics';
import { useMarketDate } from '../App/useMarketDate';

export interface ChartPeriod<Range> {
  range: Range;
  /** A past day that is shown in place of the shortest range. */
  date: string | null;
}

export interface PeriodActions {
  /** Shows a day. Today is the shortest range itself. */
  openDay(date: string): void;
  /** Compares a month of the five-year chart, and scrolls to its card. */
  openMonth(month: string): void;
}

interface ChartPeriodState<Range> {
  period: ChartPeriod<Range>;
  selectRange(range: Range): void;
  /** Null is the newest month. */
  month: string | null;
  selectMonth(month: string): void;
  actions: PeriodActions;
  listRef: RefObject<FlatList | null>;
}

/**
 * The range, day and month that a screen shows. `dayRange` is its shortest range, and
 * `monthCardIndex` the index of the month's card in the list of the five-year range.
 */
export function useChartPeriod<Range>(
  dayRange: Range,
  monthCardIndex: number,
): ChartPeriodState<Range> {
  const today = useMarketDate();
  const [period, setPeriod] = useState<ChartPeriod<Range>>({ range: dayRange, date: null });
  const [month, selectMonth] = useState<string | null>(null);
  const listRef = useRef<FlatList>(null);

  const actions = useMemo<PeriodActions>(
    () => ({
      openDay: (date): void => setPeriod({ range: dayRange, date: date < today ? date : null }),
      openMonth(openedMonth): void {
        selectMonth(openedMonth);
        listRef.current?.scrollToIndex({ index: monthCardIndex, viewOffset: CARD_GAP });
      },
    }),
    [dayRange, today, monthCardIndex],
  );

  return {
    period,
    selectRange: (range) => setPeriod({ range, date: null }),
    month,
    selectMonth,
    actions,
    listRef,
  };
}
