import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { describeDaysOfSupply } from '../../../presenters/Gas/gasFigures';
import { formatNumber } from '../../../../domain/format/numbers';
import { formatRecentDate } from '../../../../domain/format/times';
import {
  formatDaysOfSupply,
  getDaysOfSupply,
  getDayUnit,
  isOverAYear,
} from '../../../../domain/gas/daysOfSupply';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useRecentGas } from '../../../hooks/Gas/useRecentGas';
import { getNoStorageMessage } from '../../../messages';
import { AppText } from '../../atoms/Common/AppText';
import { Quantity } from '../../atoms/Common/Quantity';
import { Tag } from '../../atoms/Common/Tag';
import { layout } from '../../theme/layout';
import { DataCard } from '../Card/DataCard';

interface Props {
  /** A country's code, or `EU`. */
  area: string;
  onOpen?(): void;
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function GasSupplyCard({ area, ...cardProps }: Props): ReactElement | null {
  const gas = useRecentGas(area);
  const time = useDeviceTime();
  const supply = getDaysOfSupply(gas.rows);
  // With a divisor of 0 there is no such figure, and the card is hidden.
  if (supply?.days === null) return null;
  return (
    <DataCard
      id="gas-supply"
      title="Gas supply"
      queries={[gas]}
      {...cardProps}
      emptyMessage={
        gas.rows.length > 0 ? 'No gas use has been reported.' : getNoStorageMessage(area)
      }
      skeletonHeight={119}
      getResult={() => supply}
      getFooter={({ gasDay }) => formatRecentDate(gasDay, time)}
      getFigure={(result) => describeDaysOfSupply(result, area)}
    >
      {({ days, isEstimate }) => (
        <View style={layout.tightStack}>
          {days === null || isOverAYear(days) ? (
            <AppText variant="heading">{formatDaysOfSupply(days)}</AppText>
          ) : (
            <Quantity value={formatNumber(days)} unit={getDayUnit(days)} />
          )}
          <AppText variant="footnote">from storage alone</AppText>
          {isEstimate && <Tag text="estimate" />}
        </View>
      )}
    </DataCard>
  );
}
