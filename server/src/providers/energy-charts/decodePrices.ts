import type { PriceBatch } from '../../datasets/batch';
import type { DecodeContext, ProviderReply } from '../endpoint';
import { VALUE_RANGES } from '../limits';
import { ProviderError } from '../ProviderError';
import { parseZoneCode, resolveArea } from '../shared/areas';
import { sanitizeText } from '../shared/text';
import { assertPossiblePoints, hasValues } from '../shared/values';
import { readChart, readPoints } from './readChart';
import { PRICE_SERIES_ID } from './schemas';

function isOpenLicence(licence: string): boolean {
  return licence.startsWith('CC BY 4.0') && !/private and internal use/i.test(licence);
}

export function decodePrices(reply: ProviderReply, context: DecodeContext): PriceBatch[] {
  const chart = readChart(reply, 'price', context);
  if (!chart) return [];

  const zone = resolveArea(chart.zone, context.target, parseZoneCode);
  const column = chart.columns.find(({ id }) => id === PRICE_SERIES_ID);
  if (!column) throw new ProviderError('permanent', `The reply has no ${PRICE_SERIES_ID} series`);
  const points = readPoints(chart, column, 'EUR/MWh');
  assertPossiblePoints(points, VALUE_RANGES.price, `the ${zone} price`);

  const licence = chart.licence ?? 'Not stated';
  const batch: PriceBatch = {
    kind: 'prices',
    zone,
    licence: sanitizeText(licence),
    isOpen: isOpenLicence(licence),
    points,
  };
  return hasValues(batch) ? [batch] : [];
}
