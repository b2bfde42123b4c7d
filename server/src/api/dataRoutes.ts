import { overviewRoute } from '../overview/overviewRoute';
import { DATASETS } from '../registry';
import type { DataRoute } from './DataRoute';
import { sourcesRoute } from './sourcesRoute';

export const DATA_ROUTES: readonly DataRoute[] = [
  ...Object.values(DATASETS).flatMap((dataset) => dataset.routes),
  overviewRoute,
  sourcesRoute,
];
