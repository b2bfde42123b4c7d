import type { DataRoute } from './DataRoute';
import { facilitiesRoute } from './facilities';
import { flowsRoute } from './flows';
import { fuelRoute } from './fuel';
import { gasRoute } from './gas';
import { generationRoute } from './generation';
import { overviewRoute } from './overview';
import { pricesRoute } from './prices';
import { sourcesRoute } from './sources';
import { coalRoute, oilRoute } from './stocks';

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
