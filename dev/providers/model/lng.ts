import {
  LNG_TERMINALS,
  type LngTerminal,
} from '../../../server/src/providers/gie-alsi/lngTerminals';
import { GAS_POINTS } from '../../../src/domain/places/gasPoints';
import { DAY_MS } from '../../../src/domain/time/durations';
import { createNetEntryModel, getMeanExport } from './gasFlows';
import { createNoise, getRandomConstant } from './noise';

/** Stade is listed in the bundled table, and not by ALSI. */
const UNREPORTED_TERMINAL_ID = '37W000000000110L';

const TANK_DAYS_OF_SEND_OUT = 15;
const CAPACITY_TO_SEND_OUT_RATIO = 1.9;

export const REPORTED_TERMINALS = LNG_TERMINALS.filter(({ id }) => id !== UNREPORTED_TERMINAL_ID);

export interface SampleLngDay {
  inventoryGWh: number;
  capacityGWh: number;
  sendOutGWh: number;
  sendOutCapacityGWh: number;
}

/** The terminal's part of its country's tanks and send-out. */
function getNationalShare(terminal: LngTerminal, seed: number): number {
  const getWeight = ({ id }: LngTerminal): number =>
    1 + 0.4 * getRandomConstant(seed, `size/${id}`);
  const terminals = REPORTED_TERMINALS.filter(({ country }) => country === terminal.country);
  return getWeight(terminal) / terminals.reduce((sum, each) => sum + getWeight(each), 0);
}

/** A country's send-out equals its sample LNG entries at ENTSOG. */
export function createLngModel(
  terminal: LngTerminal,
  seed: number,
): (gasDayStartMs: number) => SampleLngDay {
  const share = getNationalShare(terminal, seed);
  const meanSendOutGWh = share * getMeanExport('LNG', terminal.country);
  const capacityGWh = TANK_DAYS_OF_SEND_OUT * meanSendOutGWh;
  const getFillSwing = createNoise(seed, `lng-fill/${terminal.id}`, 4 * DAY_MS);
  const entryModels = GAS_POINTS.filter(
    ({ areaA, areaB, isRequired }) => isRequired && areaB === 'LNG' && areaA === terminal.country,
  ).map((point) => createNetEntryModel(point, seed));

  return (startMs) => ({
    inventoryGWh: capacityGWh * (0.55 + 0.35 * getFillSwing(startMs)),
    capacityGWh,
    sendOutGWh: share * entryModels.reduce((sum, getEntry) => sum + getEntry(startMs), 0),
    sendOutCapacityGWh: CAPACITY_TO_SEND_OUT_RATIO * meanSendOutGWh,
  });
}
