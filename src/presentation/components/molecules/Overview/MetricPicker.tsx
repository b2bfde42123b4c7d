import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
import { Chip } from '../../atoms/Common/Chip';
import { SegmentedControl, type ChoiceOption } from '../Common/SegmentedControl';
import { getCarbonChoice } from '../../../presenters/Ranking/carbonMetric';

interface Props {
  value: RankingMetric;
  onChange(metric: RankingMetric): void;
}

function listTopics(): ChoiceOption<RankingMetric>[] {
  return [
    { value: 'gasFill', title: t`Gas storage` },
    { value: 'renewableShare', title: t`Renewables` },
    { value: 'price', title: t`Price` },
    { value: 'daysOfSupply', title: t`Reserves in days` },
    { value: 'carbon', ...getCarbonChoice() },
    { value: 'petrol', title: t`Fuel` },
  ];
}

const TOPIC_BY_VARIANT: Partial<Record<RankingMetric, RankingMetric>> = {
  renewableShareYesterday: 'renewableShare',
  carbonYesterday: 'carbon',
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
    <View role="radiogroup" aria-label={t`Rank by`} style={styles.chips}>
      {listTopics().map((topic) => (
        <Chip
          key={topic.value}
          role="radio"
          title={topic.title}
          label={topic.label}
          isSelected={topic.value === getTopic(value)}
          onPress={() => onChange(topic.value)}
        />
      ))}
    </View>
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
  if (topic !== 'renewableShare' && topic !== 'carbon') return null;
  const dailyMetric = topic === 'carbon' ? 'carbonYesterday' : 'renewableShareYesterday';
  const periodVariants: ChoiceOption<RankingMetric>[] = [
    { value: topic, title: t`Latest hour` },
    { value: dailyMetric, title: getWholeDayTitle(rows, time, formatter) },
  ];
  return <SegmentedControl label={t`Period`} options={periodVariants} {...choice} />;
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
