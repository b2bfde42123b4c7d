import { generationSampleSchema } from '../../../../src/domain/generation/GenerationSample';
import { defineSeriesRoute } from '../rollups/defineSeriesRoute';
import { readGeneration } from './readGeneration';

export const generationRoute = defineSeriesRoute({
  path: '/generation',
  summary: 'Electricity generation by source',
  description:
    'Mean MW per source over `minutes`, from one provider. Placeholders, impossible values and half-reported intervals are left out. A row with `incomplete: true` covers only the generation that was reported.',
  rowSchema: generationSampleSchema,
  dataset: 'generation',
  read: readGeneration,
});
