import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import type { LngYear } from '../../../../domain/gas/lngYear';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { appendUnit } from '../../../i18n/numberFormatter';
import { getQualifierLabel } from '../../../presenters/Common/qualifiers';
import { formatLngStatement, getSendOutLabel } from '../../../presenters/Gas/lngFigures';
import { ScreenOnly } from '../../atoms/Print/ScreenOnly';
import { importColors } from '../../theme/importColors';
import { BarChart } from '../Chart/BarChart';
import { annotateAxis, createDateAxis } from '../Chart/chartAxes';
import { toReadoutRow } from '../Chart/readoutRows';
import { StatRow } from '../Chart/StatRow';
import { QualifierTags } from '../Common/QualifierTags';

interface Props {
  lngYear: LngYear;
}

/** The newest gas day's figures, above a year of send-out. */
export const LngChart = memo(function LngChart({
  lngYear: { newest, utilisationPct, days },
}: Props): ReactElement {
  const formatter = useFormatter();
  const statement = formatLngStatement(newest, formatter);
  const sendOut = {
    name: getSendOutLabel(),
    color: importColors.lng,
    values: days.map((day) => day.sendOutTWh),
  };

  return (
    <>
      <ScreenOnly>
        {' '}
        <StatRow
          stats={[
            {
              id: 'lng-fill',
              label: t({ message: 'Tank level', comment: 'How full LNG tanks are. Keep it short' }),
              value: formatter.formatPercent(newest.fullPct),
              detail: appendUnit(formatter.formatTWh(newest.inventoryTWh), 'TWh'),
            },
            {
              id: 'lng-send-out',
              label: getSendOutLabel(),
              value: formatter.formatTWh(newest.sendOutTWh),
              detail: t`TWh/day`,
            },
            {
              id: 'lng-utilisation',
              label: t({
                message: 'Running at',
                comment: 'LNG terminals; above "48.0%" and "of capacity"',
              }),
              value: formatter.formatPercent(utilisationPct),
              detail: t({ message: 'of capacity', comment: 'Under a percentage' }),
            },
          ]}
        />
        <QualifierTags qualifiers={newest.estimated ? ['estimate'] : []} />
      </ScreenOnly>
      <BarChart
        summary={t`A year of daily LNG send-out. ${statement}.`}
        unit={t`TWh/day`}
        axis={annotateAxis(
          createDateAxis(
            days.map((day) => day.gasDay),
            formatter,
          ),
          (index) => days[index]?.estimated && getQualifierLabel('estimate'),
        )}
        series={[sendOut]}
        readoutRows={[toReadoutRow(sendOut, (twh) => `${formatter.formatTWh(twh)} TWh`)]}
        height={160}
      />
    </>
  );
});
