// The words of the Dashboard's price card.
import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { getMeanOwnPrice, type OwnPrices } from '../../../domain/planning/ownPrice';
import type { PriceLevel } from '../../../domain/planning/priceLevel';
import type { CurrentPrice } from '../../../domain/prices/prices';
import { translate } from '../../i18n/translate';
import type { Figure } from '../Common/Figure';
import { describeCurrentPrice, type PriceContext } from './priceFigures';
import { explainOwnPrice } from './priceSteps';
import { listRateSteps } from './rateSteps';

const LEVEL_MESSAGES: Record<PriceLevel, Record<'label' | 'reason', MessageDescriptor>> = {
  cheap: {
    label: msg({ message: 'Cheap now', comment: 'Tag beside the price. Keep it short' }),
    reason: msg`This hour is in the cheapest third of the day’s hours.`,
  },
  normal: {
    label: msg({ message: 'Normal now', comment: 'Tag beside the price. Keep it short' }),
    reason: msg`This hour is neither cheap nor expensive beside the day’s other hours.`,
  },
  expensive: {
    label: msg({ message: 'Expensive now', comment: 'Tag beside the price. Keep it short' }),
    reason: msg`This hour is in the most expensive third of the day’s hours.`,
  },
  steady: {
    label: msg({ message: 'Steady all day', comment: 'Tag beside the price. Keep it short' }),
    reason: msg`The day’s hours differ by less than 2 euro cents per kWh.`,
  },
};

export function getPriceLevelLabel(level: PriceLevel): string {
  return translate(LEVEL_MESSAGES[level].label);
}

/** The running hour's price, with the steps of the own price and of the level. */
export function describePriceSummary(
  { current, ownPrices }: { current: CurrentPrice; ownPrices: OwnPrices | null },
  level: PriceLevel | null,
  context: PriceContext,
): Figure | null {
  const figure = describeCurrentPrice(current, context);
  if (!figure) return null;

  const { formatter } = context;
  const steps = [...figure.arithmetic];
  if (ownPrices) {
    const calculation = explainOwnPrice(
      getMeanOwnPrice(ownPrices.intervals, current.hour)!,
      formatter,
    );
    steps.push(t`You pay ${calculation}`, ...listRateSteps(formatter, ownPrices.conversion));
  }
  if (level) steps.push(translate(LEVEL_MESSAGES[level].reason));
  return { ...figure, arithmetic: [...new Set(steps)] };
}
