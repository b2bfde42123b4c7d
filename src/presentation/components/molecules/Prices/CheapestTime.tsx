import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatQuantity } from '../../../../domain/format/numbers';
import { formatPriceWithUnit, PRICE_UNIT_SHORT_LABELS } from '../../../../domain/format/prices';
import { PRICE_DECIMALS, type PriceUnit } from '../../../../domain/prices/priceUnit';
import { formatRelativeDay, formatSpan } from '../../../../domain/format/times';
import { type DeviceTime } from '../../../../domain/time/DeviceTime';
import { getWindowSaving, type CheapestWindow } from '../../../../domain/planning/cheapestWindow';
import type { OwnPrice } from '../../../../domain/planning/tariff';
import { AppText } from '../../atoms/Common/AppText';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';

interface Props {
  cheapest: CheapestWindow;
  ownPrice: OwnPrice | null;
  unit: PriceUnit;
  time: DeviceTime;
}

/** ", 3.74 ct less than now", or nothing for a window that starts now. */
function describeSaving(cheapest: CheapestWindow, unit: PriceUnit): string {
  const saving = getWindowSaving(cheapest, unit);
  if (saving === null || cheapest.isRunning) return '';
  if (saving === 0) return ', the same as now';

  const amount = formatQuantity(Math.abs(saving), PRICE_UNIT_SHORT_LABELS[unit], PRICE_DECIMALS);
  return `, ${amount} ${saving > 0 ? 'less' : 'more'} than now`;
}

export function CheapestTime({ cheapest, ownPrice, unit, time }: Props): ReactElement {
  const { price, isRunning } = cheapest;

  return (
    <View accessible testID="cheapest-time" style={styles.summary}>
      {/* Two texts, so that the times move to the next line together. */}
      <View style={styles.headline}>
        <AppText variant="figure" style={styles.time}>
          {`${isRunning ? 'Now,' : formatRelativeDay(price.startMs, time)} `}
        </AppText>
        <AppText variant="figure" style={styles.time}>
          {formatSpan(price, time.timeZone)}
        </AppText>
      </View>
      <AppText>
        <AppText variant="bodyStrong" color={palette.favourable}>
          {formatPriceWithUnit(price.eurPerMWh, unit)}
        </AppText>
        {describeSaving(cheapest, unit)}
      </AppText>
      {ownPrice && (
        <AppText variant="label" color={palette.textSoft}>
          {formatPriceWithUnit(ownPrice.eurPerMWh, unit)} with your fees and VAT
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  headline: { flexDirection: 'row', flexWrap: 'wrap' },
  time: { flexShrink: 1, fontSize: 26 },
});
