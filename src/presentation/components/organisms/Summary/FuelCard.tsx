import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createFuelQuery } from '../../../../application/queries/fuel';
import { describeFuelPrices, getChangePeriod } from '../../../presenters/Fuel/fuelFigures';
import { formatChange, formatNumber } from '../../../../domain/format/numbers';
import { formatRecentDate } from '../../../../domain/format/times';
import { FUEL_DECIMALS, getNewestBulletin } from '../../../../domain/fuel/fuel';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useQuery } from '../../../hooks/Query/useQuery';
import { getNoFuelMessage } from '../../../messages';
import { AppText } from '../../atoms/Common/AppText';
import { Quantity } from '../../atoms/Common/Quantity';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { DataCard } from '../Card/DataCard';

interface Props {
  area: string;
  onOpen(): void;
}

export function FuelCard({ area, onOpen }: Props): ReactElement {
  const fuelPrices = useQuery(createFuelQuery(area));
  const time = useDeviceTime();
  return (
    <DataCard
      id="fuel"
      title="Fuel"
      queries={[fuelPrices]}
      onOpen={onOpen}
      emptyMessage={getNoFuelMessage(area)}
      skeletonHeight={91}
      getResult={() => getNewestBulletin(fuelPrices.rows)}
      getFooter={({ weekDate }) => `Week of ${formatRecentDate(weekDate, time)} · with taxes`}
      getFigure={(bulletin) => describeFuelPrices(bulletin, area)}
    >
      {(bulletin) => (
        <View style={styles.quotes}>
          {bulletin.quotes.map(({ fuel, eurPerL, changeEurPerL }) => (
            <View key={fuel.name} accessible style={styles.quote}>
              <AppText variant="label">{fuel.name}</AppText>
              <Quantity value={formatNumber(eurPerL, FUEL_DECIMALS)} unit="EUR/L" />
              {changeEurPerL !== null && (
                <AppText variant="footnote" color={palette.textSoft}>
                  {formatChange(changeEurPerL, FUEL_DECIMALS)} {getChangePeriod(bulletin)}
                </AppText>
              )}
            </View>
          ))}
        </View>
      )}
    </DataCard>
  );
}

const styles = StyleSheet.create({
  quotes: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  quote: { flexGrow: 1 },
});
