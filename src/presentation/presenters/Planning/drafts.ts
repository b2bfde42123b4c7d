// Saved values as the text of their form fields.
import {
  convertFromBillPrice,
  convertToBillPrice,
  EURO_CONVERSION,
} from '../../../domain/money/conversion';
import { BILL_UNITS, type Currency } from '../../../domain/money/currencies';
import type { Appliance } from '../../../domain/planning/Appliance';
import type { ApplianceDraft } from '../../../domain/planning/applianceInput';
import type { Tariff } from '../../../domain/planning/tariff';
import { getFeeRule, type TariffDraft } from '../../../domain/planning/tariffInput';
import { parseNumber } from '../../../domain/planning/typedValues';
import { PRICE_DECIMALS } from '../../../domain/prices/priceUnit';
import { roundDecimal } from '../../../domain/shared/decimal';
import type { Formatter } from '../../i18n/Formatter';
import { formatTypedNumber, getApplianceName } from './applianceLabels';

function toFieldText(value: number | null | undefined, formatter: Formatter): string {
  return typeof value === 'number' ? formatTypedNumber(value, formatter) : '';
}

/** A new tariff takes the formatter's currency. */
export function toTariffDraft(tariff: Tariff | undefined, formatter: Formatter): TariffDraft {
  return {
    currency: tariff?.currency ?? formatter.conversion.currency,
    baseFee: toFieldText(tariff?.baseFee, formatter),
    vatPct: toFieldText(tariff?.vatPct, formatter),
    periods: (tariff?.periods ?? []).map(({ startMinute, endMinute, days, fee }) => ({
      startMinute: formatter.formatTimeOfDay(startMinute),
      endMinute: formatter.formatTimeOfDay(endMinute),
      days,
      fee: toFieldText(fee, formatter),
    })),
  };
}

/** Converts the valid fees between euros and the formatter's currency. */
export function convertTariffDraft(
  draft: TariffDraft,
  currency: Currency,
  formatter: Formatter,
): TariffDraft {
  if (currency === draft.currency) return draft;
  const source = currency === 'EUR' ? formatter.conversion : EURO_CONVERSION;
  const target = currency === 'EUR' ? EURO_CONVERSION : formatter.conversion;
  const decimals = Math.max(BILL_UNITS[currency].decimals, PRICE_DECIMALS);

  function convertFee(text: string): string {
    const fee = parseNumber(text, getFeeRule(draft.currency));
    if (fee.error) return text;
    const convertedFee = convertToBillPrice(convertFromBillPrice(fee.value, source), target);
    return toFieldText(roundDecimal(convertedFee, decimals), formatter);
  }

  return {
    ...draft,
    currency,
    baseFee: convertFee(draft.baseFee),
    periods: draft.periods.map((period) => ({ ...period, fee: convertFee(period.fee) })),
  };
}

export function toApplianceDraft(
  appliance: Appliance | null,
  formatter: Formatter,
): ApplianceDraft {
  if (!appliance) {
    return {
      name: '',
      energyKWh: '',
      drawKind: 'duration',
      duration: '',
      power: '',
      readyByMinute: '',
    };
  }
  const { energyKWh, draw, readyByMinute } = appliance;
  const hasPower = 'powerKw' in draw;
  return {
    name: getApplianceName(appliance),
    energyKWh: toFieldText(energyKWh, formatter),
    drawKind: hasPower ? 'power' : 'duration',
    duration: hasPower ? '' : toFieldText(roundDecimal(draw.durationMinutes / 60, 2), formatter),
    power: hasPower ? toFieldText(draw.powerKw, formatter) : '',
    readyByMinute: readyByMinute === null ? '' : formatter.formatTimeOfDay(readyByMinute),
  };
}
