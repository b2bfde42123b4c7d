import type { ReactElement } from 'react';
import type { OverviewRow } from '../../../../domain/ranking/OverviewRow';
import { formatRankingPeriod, isRankingDelayed } from '../../../presenters/Ranking/rankingLabels';
import type { DeviceTime } from '../../../../domain/time/DeviceTime';
import { rankCountries, type RankingMetric } from '../../../../domain/ranking/ranking';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { ChipBar } from '../Common/ChipBar';
import { SegmentedControl, type ChoiceOption } from '../Common/SegmentedControl';

interface Props {
  value: RankingMetric;
  onChange(metric: RankingMetric): void;
}

const TOPICS: ChoiceOption<RankingMetric>[] = [
  { value: 'gasFill', title: 'Gas storage' },
  { value: 'renewableShare', title: 'Renewables' },
  { value: 'daysOfSupply', title: 'Reserves', label: 'Reserves in days' },
  { value: 'price', title: 'Price' },
  { value: 'petrol', title: 'Fuel' },
];

const TOPIC_BY_VARIANT: Partial<Record<RankingMetric, RankingMetric>> = {
  renewableShareYesterday: 'renewableShare',
  diesel: 'petrol',
};

const FUEL_VARIANTS: ChoiceOption<RankingMetric>[] = [
  { value: 'petrol', title: 'Petrol' },
  { value: 'diesel', title: 'Diesel' },
];

function getTopic(metric: RankingMetric): RankingMetric {
  return TOPIC_BY_VARIANT[metric] ?? metric;
}

/** "Yesterday", or the date where cached rows hold an earlier day. */
function getWholeDayTitle(rows: readonly OverviewRow[], time: DeviceTime): string {
  const ranking = rankCountries(rows, 'renewableShareYesterday');
  const date = formatRankingPeriod(ranking, time);
  return date !== null && isRankingDelayed(ranking, time.nowMs) ? date : 'Yesterday';
}

export function MetricTopicPicker({ value, onChange }: Props): ReactElement {
  return <ChipBar label="Rank by" options={TOPICS} value={getTopic(value)} onChange={onChange} />;
}

/** The second choice within a topic. Empty for a topic with one metric. */
export function MetricVariantPicker({
  rows,
  ...choice
}: Props & { rows: readonly OverviewRow[] }): ReactElement | null {
  const time = useDeviceTime();
  const topic = getTopic(choice.value);
  if (topic === 'petrol') {
    return <SegmentedControl label="Kind of fuel" options={FUEL_VARIANTS} {...choice} />;
  }
  if (topic !== 'renewableShare') return null;
  const periodVariants: ChoiceOption<RankingMetric>[] = [
    { value: 'renewableShare', title: 'Latest hour' },
    { value: 'renewableShareYesterday', title: getWholeDayTitle(rows, time) },
  ];
  return <SegmentedControl label="Period" options={periodVariants} {...choice} />;
}
