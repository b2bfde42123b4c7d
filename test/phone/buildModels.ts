import { parseRows } from '../../src/application/queries/parseRows';
import { createModelContext, SCREEN_MODELS } from './screenModels';

export interface ModelInput {
  /** A key of `SCREEN_MODELS`. */
  name: string;
  country: string;
  nowMs: number;
  json: string;
}

/** Each model as JSON. */
export function buildModels(inputs: ModelInput[]): string[] {
  return inputs.map(({ name, country, nowMs, json }) => {
    const { createQuery, buildModel } = SCREEN_MODELS[name]!;
    const context = createModelContext(country, nowMs);
    return JSON.stringify(buildModel(parseRows(json, createQuery(context)!.rowSchema), context));
  });
}
