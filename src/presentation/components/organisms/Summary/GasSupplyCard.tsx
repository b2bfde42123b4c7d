import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { getDaysOfSupply, isOverAYear } from '../../../../domain/gas/daysOfSupply';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { useRecentGas } from '../../../hooks/Gas/useRecentGas';
import { getNoStorageMessage } from '../../../messages';
import { getQualifierLabel } from '../../../presenters/Common/qualifiers';
import { formatDaysOfSupply, getDayUnit } from '../../../presenters/Gas/gasLabels';
import { describeDaysOfSupply } from '../../../presenters/Gas/supplyFigures';
import { AppText } from '../../atoms/Common/AppText';
import { Quantity } from '../../atoms/Common/Quantity';
import { Tag } from '../../atoms/Common/Tag';
import { layout } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { DataCard } from '../Card/DataCard';

interface Props {
  area: string;
  onOpen(): void;
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function GasSupplyCard({ area, ...cardProps }: Props): ReactElement | null {
  const gas = useRecentGas(area);
  const formatter = useFormatter();
  const { nowMs } = useDeviceTime();
  const supply = getDaysOfSupply(gas.rows);
  // With a divisor of 0 there is no such figure, and the card is hidden.
  if (supply?.days === null) return null;
  return (
    <DataCard
      id="gas-supply"
      title={t`Gas supply`}
      queries={[gas]}
      {...cardProps}
      emptyMessage={
        gas.rows.length > 0 ? t`No gas use has been reported.` : getNoStorageMessage(area)
      }
      skeletonHeight={119}
      getResult={() => supply}
      getFooter={({ gasDay }) => formatter.formatRecentDate(gasDay, nowMs)}
      getFigure={(result) => describeDaysOfSupply(result, area, formatter)}
    >
      {({ days, isEstimate }) => (
        <View style={layout.tightStack}>
          {days === null || isOverAYear(days) ? (
            <AppText variant="heading">{formatDaysOfSupply(days)}</AppText>
          ) : (
            <Quantity value={formatter.formatNumber(days)} unit={getDayUnit(days)} />
          )}
          {isEstimate && <Tag text={getQualifierLabel('estimate')} />}
          <AppText variant="label" color={palette.textSoft}>
            {t({
              message: 'From stored gas alone. Imports continue.',
              comment: 'Under a number of days',
            })}
          </AppText>
        </View>
      )}
    </DataCard>
  );
}
