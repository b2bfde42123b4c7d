import BigNumber from 'bignumber.js';
import type { OilStock } from '../../../../src/domain/reserves/OilStock';
import { selectReportedOilStocks } from '../../../../src/domain/reserves/oilStocks';
import type { OilBatch } from '../../datasets/oil/OilBatch';
import { toRevision } from '../../datasets/shared/revision';
import type { DecodeContext, ProviderResponse } from '../endpoint';
import { VALUE_RANGES } from '../limits';
import { ProviderError } from '../ProviderError';
import { normalizeRows, type RowRules } from '../shared/values';
import { EMERGENCY_OIL_QUERY, OIL_STOCK_QUERY } from './queries';
import { listCodes, readDataset, type Dataset } from './readDataset';
import { selectObservations, type Observation } from './selectObservations';

export const STOCK_TARGET = 'stock';
export const EMERGENCY_DAYS_TARGET = 'emergency-days';

const CRUDE_OIL = 'O4100_TOT';
const OIL_PRODUCTS = 'O4600';

const STOCK_RULES: RowRules<OilStock> = {
  getKey: ({ period, country }) => `${period} ${country}`,
  ranges: { thousandTonnes: VALUE_RANGES.stock, emergencyDays: VALUE_RANGES.emergencyDays },
};

/** Checked before they are added, since a sum can hide a negative component. */
const COMPONENT_RULES: RowRules<Observation> = {
  getKey: ({ period, area, codes }) => `${period} ${area} ${codes.siec}`,
  ranges: { value: VALUE_RANGES.stock },
};

/** Every state holds oil products, so 0 stands for "not reported". */
function isReportedProductStock({ codes, value }: Observation): boolean {
  return codes.siec === OIL_PRODUCTS && value !== 0;
}

/** The stock is crude plus products. A month with only one of them has no total. */
function buildStockRows(dataset: Dataset, context: DecodeContext): OilStock[] {
  const observations = normalizeRows(
    selectObservations(dataset, OIL_STOCK_QUERY, context),
    COMPONENT_RULES,
    context,
  );
  for (const code of [CRUDE_OIL, OIL_PRODUCTS]) {
    if (listCodes(dataset, 'siec').includes(code)) continue;
    throw new ProviderError(
      'permanent',
      `The response has no siec ${code}, so it gives no total stock`,
    );
  }
  const crudeByKey = new Map(
    observations
      .filter(({ codes }) => codes.siec === CRUDE_OIL)
      .map((crude) => [`${crude.period} ${crude.area}`, crude]),
  );
  return observations
    .filter(isReportedProductStock)
    .flatMap(({ area, period, value, isEstimated }) => {
      const crude = crudeByKey.get(`${period} ${area}`);
      if (crude === undefined) return [];
      return {
        country: area,
        period,
        thousandTonnes: BigNumber.sum(crude.value, value).toNumber(),
        emergencyDays: null,
        stockEstimated: crude.isEstimated || isEstimated,
        coverEstimated: false,
      };
    });
}

function buildEmergencyRows(dataset: Dataset, context: DecodeContext): OilStock[] {
  const observations = selectObservations(dataset, EMERGENCY_OIL_QUERY, context);
  const rows = observations.map(({ area, period, value, isEstimated }) => ({
    country: area,
    period,
    thousandTonnes: null,
    emergencyDays: value,
    stockEstimated: false,
    coverEstimated: isEstimated,
  }));
  return selectReportedOilStocks(rows);
}

/** A saved response has no target of ours, and is recognised by its content. */
function isEmergencyResponse(dataset: Dataset, target: string | undefined): boolean {
  if (target === STOCK_TARGET) return false;
  return target === EMERGENCY_DAYS_TARGET || listCodes(dataset, 'stk_flow').includes('STK_EUE_DIR');
}

export function decodeOil(response: ProviderResponse, context: DecodeContext): OilBatch[] {
  const dataset = readDataset(response);
  if (!dataset) return [];

  const buildRows = isEmergencyResponse(dataset, context.target)
    ? buildEmergencyRows
    : buildStockRows;
  const rows = normalizeRows(buildRows(dataset, context), STOCK_RULES, context);
  return rows.length > 0 ? [{ dataset: 'oil', rows, ...toRevision(dataset.revisedAtMs) }] : [];
}
