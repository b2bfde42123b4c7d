import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode, Ref } from 'react';
import type { FlowKind } from '../../../../domain/flows/Flow';
import { getFlowBalance, hasFlowBalance } from '../../../../domain/flows/flowBalance';
import type { FlowDay } from '../../../../domain/flows/flowDay';
import { getAreaName } from '../../../i18n/placeNames';
import { SegmentedControl } from '../../molecules/Common/SegmentedControl';
import { BalanceTags } from '../../molecules/Flows/BalanceTags';
import { DetailSheet } from '../Map/DetailSheet';
import type { MapSheetHandle } from '../Map/MapSheet';
import { DailyBalance } from './DailyBalance';
import { MonthlyBalances } from './MonthlyBalances';

interface Props {
  ref: Ref<MapSheetHandle>;
  kind: FlowKind;
  area: string;
  /** Null without flows. The sheet stays open, so that the user can step through the days. */
  day: FlowDay | null;
  /** Says why `day` is null. */
  status: ReactNode;
  sourceIds: readonly string[];
  period: BalancePeriod;
  isOverMap: boolean;
  onPeriodChange(period: BalancePeriod): void;
  onClose(): void;
}

export type BalancePeriod = 'day' | 'month';

/** One country's balance, on the chosen day or by month. */
export function BalanceSheet({
  kind,
  area,
  day,
  status,
  sourceIds,
  period,
  onPeriodChange,
  ...sheetProps
}: Props): ReactElement {
  const hasMonths = hasFlowBalance(kind, area);
  const isMonthly = hasMonths && period === 'month';
  const balance = day && !isMonthly ? getFlowBalance(day, area) : null;
  const dailyContent = balance ? <DailyBalance balance={balance} sourceIds={sourceIds} /> : status;
  return (
    <DetailSheet
      {...sheetProps}
      title={getAreaName(area)}
      flagCode={area}
      tags={balance && <BalanceTags balance={balance} />}
    >
      {hasMonths && (
        <SegmentedControl
          label={t`Period`}
          options={[
            { value: 'day', title: t`Day` },
            { value: 'month', title: t`By month` },
          ]}
          value={period}
          onChange={onPeriodChange}
        />
      )}
      {isMonthly ? <MonthlyBalances kind={kind} area={area} /> : dailyContent}
    </DetailSheet>
  );
}
