import { isOverAYear, YEAR_DAYS } from '../../../domain/gas/daysOfSupply';
import { convertPrice } from '../../../domain/prices/priceUnit';
import type { RankingMetric } from '../../../domain/ranking/ranking';
import type { Formatter } from '../../i18n/Formatter';
import { formatFill } from '../Gas/gasLabels';
import { formatCarbonValue } from '../Generation/carbonFigures';
import { formatRenewableShare } from '../Generation/mixFigures';

/** How a metric reads on the map, where a country has room for about five characters. */
export interface MapFormat {
  /** The smallest step between two thresholds, in the metric's stored unit. */
  resolution: number;
  /** Larger values all read alike, so no threshold may lie above it. */
  maximum?: number;
  formatLabel(value: number, formatter: Formatter): string;
  /** Defaults to `formatLabel`. */
  formatThreshold?(value: number, formatter: Formatter): string;
}

const RENEWABLE_SHARE_FORMAT: MapFormat = {
  resolution: 1,
  formatLabel: formatRenewableShare,
  formatThreshold: (percent, formatter) => formatter.formatFixedPercent(percent),
};

const CARBON_FORMAT: MapFormat = { resolution: 10, formatLabel: formatCarbonValue };

const FUEL_FORMAT: MapFormat = {
  resolution: 0.01,
  formatLabel: (eurPerL, formatter) => formatter.formatNumber(eurPerL, 2),
};

export const MAP_FORMATS: Record<RankingMetric, MapFormat> = {
  gasFill: { ...RENEWABLE_SHARE_FORMAT, formatLabel: formatFill },
  daysOfSupply: {
    resolution: 1,
    maximum: YEAR_DAYS,
    formatLabel: (days, { formatNumber }) =>
      isOverAYear(days) ? `>${formatNumber(YEAR_DAYS)}` : formatNumber(days),
  },
  renewableShare: RENEWABLE_SHARE_FORMAT,
  renewableShareYesterday: RENEWABLE_SHARE_FORMAT,
  carbon: CARBON_FORMAT,
  carbonYesterday: CARBON_FORMAT,
  price: {
    resolution: 1,
    formatLabel: (eurPerMWh, { formatNumber, priceUnit }) =>
      formatNumber(convertPrice(eurPerMWh, priceUnit), priceUnit === 'ct' ? 1 : 0),
  },
  petrol: FUEL_FORMAT,
  diesel: FUEL_FORMAT,
};
