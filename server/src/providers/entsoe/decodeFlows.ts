import type { PowerFlowBatch } from '../../datasets/flows/FlowBatch';
import type { DecodeContext, ProviderResponse } from '../endpoint';
import { VALUE_RANGES } from '../limits';
import { createWrongAreaError, findCountryCodeOfArea } from '../shared/areas';
import { quoteText } from '../shared/text';
import { clearImpossiblePoints, hasValues } from '../shared/values';
import { formatDirection, resolveCountryDirection, type Direction } from './directions';
import { mergePoints } from './mergePoints';
import { assertField, readArea, readSeries } from './readSeries';

/** `target` is a direction such as `DE>FR`. An import may name just one of its ends. */
function matchesTarget(direction: Direction, target: string): boolean {
  const targetCountries = target.split('>').map(findCountryCodeOfArea).join('>');
  return [formatDirection(direction), direction.fromArea, direction.toArea].includes(
    targetCountries,
  );
}

export function decodeFlows(response: ProviderResponse, context: DecodeContext): PowerFlowBatch[] {
  const seriesList = readSeries(response, 'A11');
  if (seriesList.length === 0) return [];

  const direction = resolveCountryDirection({
    fromArea: readArea(seriesList, 'out_Domain.mRID'),
    toArea: readArea(seriesList, 'in_Domain.mRID'),
  });
  if (context.target && !matchesTarget(direction, context.target)) {
    throw createWrongAreaError(formatDirection(direction), quoteText(context.target));
  }
  assertField(seriesList, 'quantity_Measure_Unit.name', 'MAW');
  const flow = {
    name: `the flow ${formatDirection(direction)}`,
    points: mergePoints(seriesList, context),
  };
  return clearImpossiblePoints([flow], () => VALUE_RANGES.powerFlow, context)
    .filter(hasValues)
    .map(({ points }) => ({ dataset: 'flows', kind: 'power', ...direction, points }));
}
