import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createFuelQuery } from '../../../../application/queries/fuel';
import { findNewestPricedWeek, getNewestBulletin } from '../../../../domain/fuel/fuel';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useQuery } from '../../../hooks/Query/useQuery';
import { getNoFuelMessage } from '../../../messages';
import { describeFuelPrices } from '../../../presenters/Fuel/fuelFigures';
import { formatFuelFooter, getFuelName } from '../../../presenters/Fuel/fuelLabels';
import { AppText } from '../../atoms/Common/AppText';
import { Quantity } from '../../atoms/Common/Quantity';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { DataCard } from '../Card/DataCard';
import { listRateQueries, useMoney } from '../../../hooks/Prices/useMoney';
import {
  formatPumpChange,
  formatPumpPrice,
  getPumpUnit,
} from '../../../presenters/Fuel/pumpPrices';

interface Props {
  area: string;
  onOpen(): void;
}

export function FuelCard({ area, onOpen }: Props): ReactElement {
  const fuelPrices = useQuery(createFuelQuery(area));
  const money = useMoney(area, findNewestPricedWeek(fuelPrices.rows)?.weekDate);
  const { formatter, rates } = money;
  const { nowMs } = useDeviceTime();
  return (
    <DataCard
      id="fuel"
      title={t`Fuel`}
      queries={[fuelPrices, ...listRateQueries(money)]}
      onOpen={onOpen}
      emptyMessage={getNoFuelMessage(area)}
      skeletonHeight={91}
      getResult={() => getNewestBulletin(fuelPrices.rows)}
      getFooter={({ weekDate }) => formatFuelFooter(area, weekDate, nowMs, formatter)}
      getFigure={(bulletin) => describeFuelPrices(bulletin, area, formatter, rates.rows)}
    >
      {(bulletin) => (
        <View style={styles.quotes}>
          {bulletin.quotes.map((quote) => {
            const change = formatPumpChange(quote, bulletin.weekDate, rates.rows, formatter);
            return (
              <View key={quote.fuel.id} accessible style={styles.quote}>
                <AppText variant="label">{getFuelName(quote.fuel.id)}</AppText>
                <Quantity
                  value={formatPumpPrice(quote.eurPerL, formatter)}
                  unit={getPumpUnit(formatter).label}
                />
                {change !== null && (
                  <AppText variant="footnote" color={palette.textSoft}>
                    {change}
                  </AppText>
                )}
              </View>
            );
          })}
        </View>
      )}
    </DataCard>
  );
}

const styles = StyleSheet.create({
  quotes: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  quote: { flexGrow: 1 },
});
