import { loadSampleSchema } from '../../../../src/domain/generation/LoadSample';
import { defineSeriesRoute } from '../rollups/defineSeriesRoute';
import { readLoad } from './readLoad';

export const loadRoute = defineSeriesRoute({
  path: '/load',
  summary: 'Electricity demand',
  description:
    'Mean MW over `minutes`, from one provider. Load can end some hours before generation, and can come from the other provider.',
  rowSchema: loadSampleSchema,
  dataset: 'load',
  read: readLoad,
});
