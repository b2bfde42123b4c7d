import type { FlowKind } from '../../../src/domain/flows/Flow';
import type { Batch } from './batch';

/** The LISTEN channel. Each notification's payload is one `ChangeTopic`, sent on commit. */
export const CHANGE_CHANNEL = 'data_changes';

export type ChangeTopic =
  | `prices:${string}`
  | `generation:${string}`
  | `flows:${FlowKind}`
  | 'gas'
  | 'facilities'
  | 'coal'
  | 'oil'
  | 'household-prices'
  | 'fuel';

export function getPricesTopic(zone: string): ChangeTopic {
  return `prices:${zone}`;
}

export function getGenerationTopic(country: string): ChangeTopic {
  return `generation:${country}`;
}

export function getFlowsTopic(kind: FlowKind): ChangeTopic {
  return `flows:${kind}`;
}

export function getBatchTopic(batch: Batch): ChangeTopic {
  switch (batch.kind) {
    case 'prices':
      return getPricesTopic(batch.zone);
    case 'generation':
      return getGenerationTopic(batch.country);
    case 'power-flows':
      return getFlowsTopic('power');
    case 'gas-flows':
      return getFlowsTopic('gas');
    case 'gas-storage':
    case 'gas-consumption':
      return 'gas';
    default:
      return batch.kind;
  }
}
