import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createFuelQuery } from '../../../../application/queries/fuel';
import { FUEL_DECIMALS, getNewestBulletin } from '../../../../domain/fuel/fuel';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { useQuery } from '../../../hooks/Query/useQuery';
import { getNoFuelMessage } from '../../../messages';
import { describeFuelPrices } from '../../../presenters/Fuel/fuelFigures';
import {
  formatFuelFooter,
  formatWeeklyChange,
  FUEL_UNIT,
  getFuelName,
} from '../../../presenters/Fuel/fuelLabels';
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
  const formatter = useFormatter();
  const { nowMs } = useDeviceTime();
  return (
    <DataCard
      id="fuel"
      title={t`Fuel`}
      queries={[fuelPrices]}
      onOpen={onOpen}
      emptyMessage={getNoFuelMessage(area)}
      skeletonHeight={91}
      getResult={() => getNewestBulletin(fuelPrices.rows)}
      getFooter={({ weekDate }) => formatFuelFooter(area, weekDate, nowMs, formatter)}
      getFigure={(bulletin) => describeFuelPrices(bulletin, area, formatter)}
    >
      {(bulletin) => (
        <View style={styles.quotes}>
          {bulletin.quotes.map(({ fuel, eurPerL, previous }) => (
            <View key={fuel.id} accessible style={styles.quote}>
              <AppText variant="label">{getFuelName(fuel.id)}</AppText>
              <Quantity value={formatter.formatNumber(eurPerL, FUEL_DECIMALS)} unit={FUEL_UNIT} />
              {previous && (
                <AppText variant="footnote" color={palette.textSoft}>
                  {formatWeeklyChange(
                    formatter.formatChange(previous.differenceEurPerL, FUEL_DECIMALS),
                    previous,
                    bulletin.weekDate,
                    formatter,
                  )}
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
