import type { GenerationSeries } from '../../../../src/domain/shared/Series';

export interface GenerationBatch {
  dataset: 'generation';
  country: string;
  series: GenerationSeries[];
}
