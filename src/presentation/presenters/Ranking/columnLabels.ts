import { t } from '@lingui/core/macro';
import type { RankingMetric } from '../../../domain/ranking/ranking';
import type { Formatter } from '../../i18n/Formatter';
import { getFuelName } from '../Fuel/fuelLabels';

const SHORT_CARBON_UNIT = 'g CO₂' as const;

/** The heading of a narrow table column. */
export function getColumnTitle(metric: RankingMetric, formatter: Formatter): string {
  switch (metric) {
    case 'price':
      return formatter.getPriceUnitLabel();
    case 'renewableShare':
    case 'renewableShareYesterday':
      return t({ message: `Renew.`, comment: 'Renewable share, in at most 8 characters' });
    case 'carbon':
    case 'carbonYesterday':
      return SHORT_CARBON_UNIT;
    case 'gasFill':
      return t({ message: `Gas fill`, comment: 'How full gas storage is. Short' });
    case 'daysOfSupply':
      return t`Gas supply`;
    case 'petrol':
    case 'diesel':
      return getFuelName(metric);
  }
}
