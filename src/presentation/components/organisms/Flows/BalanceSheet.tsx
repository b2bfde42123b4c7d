import { t } from '@lingui/core/macro';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { formatSourceNames } from '../../../presenters/Common/attribution';
import { describeFlowBalance } from '../../../presenters/Flows/flowFigures';
import { listBalanceNotes } from '../../../presenters/Flows/flowNotes';
import { joinParts } from '../../../i18n/joinParts';
import { getFlowBalance } from '../../../../domain/flows/flowBalance';
import type { FlowDay } from '../../../../domain/flows/flowDay';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { AppText } from '../../atoms/Common/AppText';
import { Skeleton } from '../../atoms/Common/Skeleton';
import { BalanceTags } from '../../molecules/Flows/BalanceTags';
import { BalanceTotals } from '../../molecules/Flows/BalanceTotals';
import { BorderTable } from '../../molecules/Flows/BorderTable';
import { layout } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { DetailSheet } from '../Map/DetailSheet';
import { ExplainButton } from '../Sheet/ExplainButton';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { getAreaName } from '../../../i18n/placeNames';
import { formatFlowPeriod } from '../../../presenters/Flows/flowPeriods';
import type { MapSheetHandle } from '../Map/MapSheet';

interface Props {
  ref: Ref<MapSheetHandle>;
  area: string;
  /** Null while it loads. The sheet stays open, so that the user can step through the days. */
  day: FlowDay | null;
  sourceIds: readonly string[];
  isOverMap: boolean;
  onClose(): void;
}

/** One country's imports, exports and net balance, in total and by neighbour. */
export function BalanceSheet({ area, day, sourceIds, ...sheetProps }: Props): ReactElement {
  const { nowMs } = useDeviceTime();
  const formatter = useFormatter();
  const balance = day && getFlowBalance(day, area);
  const figure = balance && describeFlowBalance(balance, formatter);
  return (
    <DetailSheet
      {...sheetProps}
      title={getAreaName(area)}
      flagCode={area}
      tags={balance && <BalanceTags balance={balance} />}
    >
      {balance ? (
        <>
          <BalanceTotals balance={balance} />
          <View style={layout.row}>
            <AppText variant="footnote" style={layout.fill}>
              {joinParts(
                formatFlowPeriod(balance.day, nowMs, formatter),
                formatSourceNames(sourceIds),
              )}
            </AppText>
            {figure && (
              <ExplainButton
                subject={figure.title}
                getFigure={() => figure}
                sourceIds={sourceIds}
              />
            )}
          </View>
          {listBalanceNotes(balance).map((note) => (
            <AppText key={note} variant="label" color={palette.amber}>
              {note}
            </AppText>
          ))}
          {balance.borders.length > 0 && <BorderTable borders={balance.borders} />}
        </>
      ) : (
        <Skeleton label={t`Loading balance`} height={280} />
      )}
    </DetailSheet>
  );
}
