import type { DataRoute } from './DataRoute';
import { facilitiesRoute } from '../datasets/facilities/facilitiesRoute';
import { flowsRoute } from '../datasets/flows/flowsRoute';
import { fuelRoute } from '../datasets/fuel/fuelRoute';
import { gasRoute } from '../datasets/gas/gasRoute';
import { generationRoute } from '../datasets/generation/generationRoute';
import { overviewRoute } from '../overview/overviewRoute';
import { pricesRoute } from '../datasets/prices/pricesRoute';
import { sourcesRoute } from './sourcesRoute';
import { coalRoute, oilRoute } from '../datasets/coal/coalRoute';

export const DATA_ROUTES: readonly DataRoute[] = [
  pricesRoute,
  generationRoute,
  gasRoute,
  flowsRoute,
  facilitiesRoute,
  coalRoute,
  oilRoute,
  fuelRoute,
  overviewRoute,
  sourcesRoute,
];
