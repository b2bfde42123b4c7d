import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { FUELS } from '../../../../domain/fuel/fuel';
import type { OverviewRow } from '../../../../domain/ranking/OverviewRow';
import { rankCountries, type RankingMetric } from '../../../../domain/ranking/ranking';
import type { DeviceTime } from '../../../../domain/time/DeviceTime';
import { addDays } from '../../../../domain/time/calendar';
import { getMarketDate } from '../../../../domain/time/marketTime';
import { getRelativeDay } from '../../../../domain/time/relativeDay';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import type { Formatter } from '../../../i18n/Formatter';
import { getFuelName } from '../../../presenters/Fuel/fuelLabels';
import { METRIC_DEFINITIONS } from '../../../presenters/Ranking/rankingMetrics';
import { ChipBar } from '../Common/ChipBar';
import { SegmentedControl, type ChoiceOption } from '../Common/SegmentedControl';

interface Props {
  value: RankingMetric;
  onChange(metric: RankingMetric): void;
}

function listTopics(): ChoiceOption<RankingMetric>[] {
  return [
    { value: 'gasFill', title: t`Gas storage` },
    { value: 'renewableShare', title: t`Renewables` },
    { value: 'daysOfSupply', title: t`Reserves`, label: t`Reserves in days` },
    { value: 'price', title: t`Price` },
    { value: 'petrol', title: t`Fuel` },
  ];
}

const TOPIC_BY_VARIANT: Partial<Record<RankingMetric, RankingMetric>> = {
  renewableShareYesterday: 'renewableShare',
  diesel: 'petrol',
};

function getTopic(metric: RankingMetric): RankingMetric {
  return TOPIC_BY_VARIANT[metric] ?? metric;
}

/** "Yesterday" where that names the ranked day on this device, and else its date. */
function getWholeDayTitle(
  rows: readonly OverviewRow[],
  time: DeviceTime,
  formatter: Formatter,
): string {
  const metric = 'renewableShareYesterday';
  const day = rankCountries(rows, metric).period ?? addDays(getMarketDate(time.nowMs), -1);
  return getRelativeDay(day, time) === 'yesterday'
    ? t`Yesterday`
    : METRIC_DEFINITIONS[metric].periodKind.formatCaption(day, time.nowMs, formatter);
}

export function MetricTopicPicker({ value, onChange }: Props): ReactElement {
  return (
    <ChipBar
      label={t`Rank by`}
      options={listTopics()}
      value={getTopic(value)}
      onChange={onChange}
    />
  );
}

/** The second choice within a topic. Empty for a topic with one metric. */
export function MetricVariantPicker({
  rows,
  ...choice
}: Props & { rows: readonly OverviewRow[] }): ReactElement | null {
  const formatter = useFormatter();
  const time = useDeviceTime();
  const topic = getTopic(choice.value);
  if (topic === 'petrol') {
    const fuelVariants = FUELS.map(({ id }) => ({ value: id, title: getFuelName(id) }));
    return <SegmentedControl label={t`Kind of fuel`} options={fuelVariants} {...choice} />;
  }
  if (topic !== 'renewableShare') return null;
  const periodVariants: ChoiceOption<RankingMetric>[] = [
    { value: 'renewableShare', title: t`Latest hour` },
    { value: 'renewableShareYesterday', title: getWholeDayTitle(rows, time, formatter) },
  ];
  return <SegmentedControl label={t`Period`} options={periodVariants} {...choice} />;
}
