import { countDaysInMonth } from '../../../src/domain/time/calendar';
import { ZERO_OIL_DAYS_COUNTRY } from '../model/anomalies';
import { getSampleStatistic, type StatisticName } from '../model/statistics';

const TJ_PER_TWH = 3600;

interface Cell {
  /** The cell's code in each of the dataset's own dimensions. */
  codes: Record<string, string>;
  area: string;
  /** For a half-year, its last month. */
  month: string;
  isNewestPeriod: boolean;
}

export interface EurostatDataset {
  label: string;
  frequency: 'M' | 'S';
  /** How many months the newest published period ends before the current month. */
  lagMonths: number;
  /** The codes of each dimension other than `freq`, `geo` and `time`. */
  dimensions: Record<string, string[]>;
  getValue(cell: Cell, seed: number): number | null;
}

/** Brown coal has no observed deliveries. */
const COAL_STATISTICS: Record<string, StatisticName> = {
  'STKCL_NAT/C0100': 'hardCoalStock',
  'STKCL_NAT/C0200': 'brownCoalStock',
  'GID_CAL/C0100': 'hardCoalDeliveries',
  'GID_CAL/C0200': 'brownCoalDeliveries',
  'GID_OBS/C0100': 'hardCoalDeliveries',
};

export const EUROSTAT_DATASETS: Record<string, EurostatDataset> = {
  nrg_cb_gasm: {
    label: 'Gas balance, monthly',
    frequency: 'M',
    lagMonths: 2,
    dimensions: { nrg_bal: ['IC_OBS'], siec: ['G3000'], unit: ['TJ_GCV'] },
    getValue({ area, month }, seed) {
      const yearlyRateTWh = getSampleStatistic('gasUse', area, month, seed);
      return yearlyRateTWh && (yearlyRateTWh / 365) * countDaysInMonth(month) * TJ_PER_TWH;
    },
  },
  nrg_cb_sffm: {
    label: 'Solid fossil fuel balance, monthly',
    frequency: 'M',
    lagMonths: 3,
    dimensions: {
      nrg_bal: ['GID_CAL', 'GID_OBS', 'STKCL_NAT'],
      siec: ['C0100', 'C0200'],
      unit: ['THS_T'],
    },
    getValue({ codes, area, month }, seed) {
      const statistic = COAL_STATISTICS[`${codes.nrg_bal}/${codes.siec}`];
      return statistic ? getSampleStatistic(statistic, area, month, seed) : null;
    },
  },
  nrg_stk_oilm: {
    label: 'Oil stocks, monthly',
    frequency: 'M',
    lagMonths: 3,
    dimensions: { stk_flow: ['STKCL_NAT'], siec: ['O4100_TOT', 'O4600'], unit: ['THS_T'] },
    getValue({ codes, area, month }, seed) {
      const statistic = codes.siec === 'O4600' ? 'oilProductStock' : 'crudeOilStock';
      return getSampleStatistic(statistic, area, month, seed);
    },
  },
  nrg_stk_oem: {
    label: 'Emergency oil stocks in days, monthly',
    frequency: 'M',
    lagMonths: 4,
    dimensions: { stk_flow: ['STK_EUE_DIR'], unit: ['NR'] },
    getValue({ area, month, isNewestPeriod }, seed) {
      if (area === ZERO_OIL_DAYS_COUNTRY && isNewestPeriod) return 0;
      return getSampleStatistic('emergencyOilDays', area, month, seed);
    },
  },
  nrg_pc_204: {
    label: 'Household electricity prices, half-yearly',
    frequency: 'S',
    lagMonths: 5,
    dimensions: {
      siec: ['E7000'],
      nrg_cons: ['KWH2500-4999'],
      unit: ['KWH'],
      tax: ['I_TAX'],
      currency: ['EUR'],
    },
    getValue: ({ area, month }, seed) => getSampleStatistic('householdPrice', area, month, seed),
  },
};
