import type { Revised } from '../shared/revision';

export interface GasConsumptionReading {
  area: string;
  period: string;
  consumptionTWh: number;
}

export interface GasConsumptionBatch extends Revised {
  dataset: 'gas-consumption';
  rows: GasConsumptionReading[];
}
