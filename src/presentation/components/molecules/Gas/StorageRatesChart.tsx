import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import type { StorageRates } from '../../../../domain/gas/storageRates';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { getQualifierLabel } from '../../../presenters/Common/qualifiers';
import { describeStorageRates, formatNetTWh } from '../../../presenters/Gas/storageFigures';
import { ScreenOnly } from '../../atoms/Print/ScreenOnly';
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
  const formatter = useFormatter();
  const { days, newest } = rates;
  const series = [
    {
      name: t({ message: `Injection`, comment: 'Gas put into storage' }),
      color: chartColors.injection,
      values: days.map((day) => day.injectionTWh),
    },
    {
      name: t({ message: `Withdrawal`, comment: 'Gas taken out of storage' }),
      color: chartColors.withdrawal,
      values: days.map(({ withdrawalTWh }) => withdrawalTWh && -withdrawalTWh),
    },
  ];
  const detail = 'TWh';
  const { statement } = describeStorageRates(rates, area, formatter);

  return (
    <>
      <BarChart
        summary={t`Injection above the axis and withdrawal below it, for 30 days. ${statement}.`}
        unit={t`TWh/day`}
        axis={annotateAxis(
          createDateAxis(
            days.map((day) => day.gasDay),
            formatter,
          ),
          (index) => days[index]?.isEstimate && getQualifierLabel('estimate'),
        )}
        series={series}
        readoutRows={series.map((item) =>
          toReadoutRow(item, (rate) => `${formatter.formatTWh(Math.abs(rate))} TWh`),
        )}
        height={170}
      />
      <ScreenOnly>
        {' '}
        <StatRow
          stats={[
            {
              label: t({ message: `Injected`, comment: 'Gas put into storage' }),
              value: formatter.formatTWh(newest.injectionTWh),
              detail,
            },
            {
              label: t({ message: `Withdrawn`, comment: 'Gas taken out of storage' }),
              value: formatter.formatTWh(newest.withdrawalTWh),
              detail,
            },
            {
              label: t({ message: `Net`, comment: 'The balance of two opposite amounts' }),
              value: formatNetTWh(newest.netTWh, formatter),
              detail,
            },
          ]}
        />
      </ScreenOnly>
    </>
  );
});
