import { POWER_BORDERS } from '../../../../src/domain/places/powerBorders';
import { ProviderError } from '../ProviderError';
import { findCountryCodeOfArea } from '../shared/areas';
import { quoteText } from '../shared/text';

export interface Direction {
  fromArea: string;
  toArea: string;
}

export const FLOW_DIRECTIONS: readonly string[] = POWER_BORDERS.flatMap(({ areaA, areaB }) => [
  `${areaA}>${areaB}`,
  `${areaB}>${areaA}`,
]);

/** Borders that the provider may publish only under a bidding zone. */
export const FALLBACK_DIRECTIONS: ReadonlyMap<string, string> = new Map([
  ['GB>IE', 'GB>IE(SEM)'],
  ['IE>GB', 'IE(SEM)>GB'],
  ['GR>IT', 'GR>IT-South'],
  ['IT>GR', 'IT-South>GR'],
  ['IT>MT', 'IT-Sicily>MT'],
  ['MT>IT', 'MT>IT-Sicily'],
]);

/** For each zone, the neighbours to which it carries every line of its country. */
const WHOLE_BORDERS_BY_ZONE = new Map([
  ['DE-LU', ['AT', 'BE', 'CH', 'CZ', 'DK', 'FR', 'NL', 'NO', 'PL', 'SE']],
  ['DK1', ['GB', 'NL', 'NO']],
  ['IE(SEM)', ['GB']],
  ['IT-North', ['AT', 'CH', 'FR', 'SI']],
  ['IT-Centre-South', ['ME']],
  ['IT-South', ['GR']],
  ['IT-Sicily', ['MT']],
  ['NO2', ['DE', 'DK', 'GB', 'NL']],
  ['NO4', ['FI']],
  ['SE4', ['DE', 'LT', 'PL']],
]);

export function parseDirection(direction: string): Direction {
  const [fromArea = '', toArea = ''] = direction.split('>');
  return { fromArea, toArea };
}

export function formatDirection({ fromArea, toArea }: Direction): string {
  return `${fromArea}>${toArea}`;
}

function coversWholeBorder(area: string, country: string, neighbour: string): boolean {
  return area === country || (WHOLE_BORDERS_BY_ZONE.get(area)?.includes(neighbour) ?? false);
}

/** Maps a flow between zones or countries to countries. Throws if it is only part of the border. */
export function resolveCountryDirection(direction: Direction): Direction {
  const fromArea = findCountryCodeOfArea(direction.fromArea);
  const toArea = findCountryCodeOfArea(direction.toArea);
  if (
    fromArea &&
    toArea &&
    fromArea !== toArea &&
    coversWholeBorder(direction.fromArea, fromArea, toArea) &&
    coversWholeBorder(direction.toArea, toArea, fromArea)
  ) {
    return { fromArea, toArea };
  }
  throw new ProviderError(
    'permanent',
    `The flow ${quoteText(formatDirection(direction))} is not a whole border between two countries`,
  );
}
