import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PRICE_DECIMALS } from '../../../../domain/prices/priceUnit';
import { getWindowSaving, type CheapestWindow } from '../../../../domain/planning/cheapestWindow';
import type { OwnPrice } from '../../../../domain/planning/tariff';
import { AppText } from '../../atoms/Common/AppText';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { useFormatter } from '../../../hooks/App/useFormatter';
import type { Formatter } from '../../../i18n/Formatter';

interface Props {
  cheapest: CheapestWindow;
  ownPrice: OwnPrice | null;
  nowMs: number;
}

/** "3.74 ct less than now", or null for a window that starts now. */
function describeSaving(cheapest: CheapestWindow, formatter: Formatter): string | null {
  const saving = getWindowSaving(cheapest, formatter.priceUnit);
  if (saving === null || cheapest.isRunning) return null;
  if (saving === 0)
    return t({ message: 'the same as now', comment: 'Follows a price and a comma' });

  const unit = formatter.getShortPriceUnitLabel();
  const amount = formatter.formatQuantity(Math.abs(saving), unit, PRICE_DECIMALS);
  return saving > 0 ? t`${amount} less than now` : t`${amount} more than now`;
}

export function CheapestTime({ cheapest, ownPrice, nowMs }: Props): ReactElement {
  const formatter = useFormatter();
  const { price, isRunning } = cheapest;
  const day = isRunning ? `${t`Now`},` : formatter.formatRelativeDay(price.startMs, nowMs);
  const saving = describeSaving(cheapest, formatter);
  const priceToPay = ownPrice && formatter.formatPriceWithUnit(ownPrice.eurPerMWh);

  return (
    <View accessible testID="cheapest-time" style={styles.summary}>
      {/* Two texts, so that the times move to the next line together. */}
      <View style={styles.headline}>
        <AppText variant="figure" style={styles.time}>
          {`${day} `}
        </AppText>
        <AppText variant="figure" style={styles.time}>
          {formatter.formatSpan(price)}
        </AppText>
      </View>
      <AppText>
        <AppText variant="bodyStrong" color={palette.favourable}>
          {formatter.formatPriceWithUnit(price.eurPerMWh)}
        </AppText>
        {saving !== null && `, ${saving}`}
      </AppText>
      {priceToPay !== null && (
        <AppText variant="label" color={palette.textSoft}>
          {t`${priceToPay} with your fees and VAT`}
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
