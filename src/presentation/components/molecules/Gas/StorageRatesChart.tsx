import { memo, type ReactElement } from 'react';
import { describeStorageRates, formatNetTWh } from '../../../presenters/Gas/storageFigures';
import { formatTWh } from '../../../../domain/format/numbers';
import type { StorageRates } from '../../../../domain/gas/storageRates';
import { chartColors } from '../../theme/palette';
import { BarChart } from '../Chart/BarChart';
import { annotateAxis, createDateAxis } from '../Chart/chartAxes';
import { toReadoutRow } from '../Chart/readoutRows';
import { StatRow } from '../Chart/StatRow';

interface Props {
  rates: StorageRates;
  area: string;
}

export const StorageRatesChart = memo(function StorageRatesChart({
  rates,
  area,
}: Props): ReactElement {
  const { days, newest } = rates;
  const series = [
    {
      name: 'Injection',
      color: chartColors.injection,
      values: days.map((day) => day.injectionTWh),
    },
    {
      name: 'Withdrawal',
      color: chartColors.withdrawal,
      values: days.map(({ withdrawalTWh }) => withdrawalTWh && -withdrawalTWh),
    },
  ];
  const detail = 'TWh';

  return (
    <>
      <BarChart
        summary={`Injection above the axis and withdrawal below it, for ${days.length} days. ${describeStorageRates(rates, area).statement}.`}
        unit="TWh/day"
        axis={annotateAxis(
          createDateAxis(days.map((day) => day.gasDay)),
          (index) => days[index]?.isEstimate && 'estimate',
        )}
        series={series}
        readoutRows={series.map((item) =>
          toReadoutRow(item, (rate) => `${formatTWh(Math.abs(rate))} TWh`),
        )}
        height={170}
      />
      <StatRow
        stats={[
          { label: 'Injected', value: formatTWh(newest.injectionTWh), detail },
          { label: 'Withdrawn', value: formatTWh(newest.withdrawalTWh), detail },
          { label: 'Net', value: formatNetTWh(newest.netTWh), detail },
        ]}
      />
    </>
  );
});
