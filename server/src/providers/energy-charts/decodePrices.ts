import type { PriceBatch } from '../../datasets/prices/PriceBatch';
import type { DecodeContext, ProviderResponse } from '../endpoint';
import { VALUE_RANGES } from '../limits';
import { ProviderError } from '../ProviderError';
import { parseZoneCode, resolveArea } from '../shared/areas';
import { sanitizeText } from '../shared/text';
import { assertPossiblePoints, hasValues } from '../shared/values';
import { readChart, readPoints } from './readChart';
import { PRICE_SERIES_ID } from './schemas';

/** "CC BY 4.0" or "CC-BY-4.0", but no variant such as CC BY-NC. */
const CC_BY_PATTERN = /^\s*CC[\s-]*BY[\s-]*4\.0/i;

function isOpenLicence(licence: string): boolean {
  return CC_BY_PATTERN.test(licence) && !/private and internal use/i.test(licence);
}

export function decodePrices(response: ProviderResponse, context: DecodeContext): PriceBatch[] {
  const chart = readChart(response, 'price', context);
  if (!chart) return [];

  const zone = resolveArea(chart.zone, context.target, parseZoneCode);
  const column = chart.columns.find(({ id }) => id === PRICE_SERIES_ID);
  if (!column)
    throw new ProviderError('permanent', `The response has no ${PRICE_SERIES_ID} series`);
  const points = readPoints(chart, column, 'EUR/MWh');
  assertPossiblePoints(points, VALUE_RANGES.price, `the ${zone} price`);

  const licence = chart.licence ?? 'Not stated';
  const batch: PriceBatch = {
    dataset: 'prices',
    zone,
    licence: sanitizeText(licence),
    isOpen: isOpenLicence(licence),
    points,
  };
  return hasValues(batch) ? [batch] : [];
}
