import { carbonSampleSchema } from '../../../../src/domain/generation/CarbonSample';
import { defineSeriesRoute } from '../rollups/defineSeriesRoute';
import { readCarbon } from './readCarbon';

export const carbonRoute = defineSeriesRoute({
  path: '/carbon',
  summary: 'Estimated carbon intensity of generation',
  description:
    'Life-cycle factors, weighted by the mix that /generation gives for the same parameters. `other` is left out, and imports are not traced.',
  rowSchema: carbonSampleSchema,
  dataset: 'generation',
  read: readCarbon,
});
