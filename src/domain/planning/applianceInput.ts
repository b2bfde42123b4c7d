import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { getRunDurationMs, type Appliance } from './Appliance';
import {
  allowEmpty,
  combineFields,
  parseNumber,
  parseTimeOfDay,
  type FormResult,
  type InputError,
  type NumberRule,
  type ParseResult,
} from './typedValues';

export const MAX_APPLIANCE_NAME_LENGTH = 20;

const MIN_RUN_MINUTES = 5;
const MAX_RUN_HOURS = 24;

export interface ApplianceDraft {
  name: string;
  energyKWh: string;
  drawKind: 'duration' | 'power';
  /** In hours. */
  duration: string;
  /** In kW. */
  power: string;
  readyByMinute: string;
}

type ApplianceValues = Omit<Appliance, 'id' | 'name'> & { name: string };

const ENERGY_RULE: NumberRule = {
  min: 0.01,
  max: 500,
  decimals: 2,
  unitFactors: new Map([['kwh', 1]]),
};
const POWER_RULE: NumberRule = {
  min: 0.01,
  max: 400,
  decimals: 2,
  unitFactors: new Map([['kw', 1]]),
};
const HOURS_RULE: NumberRule = {
  min: 0,
  max: MAX_RUN_HOURS,
  decimals: 2,
  unitFactors: new Map([['h', 1]]),
};

const RUN_LENGTH_ERROR: InputError = {
  code: 'run-length',
  minMinutes: MIN_RUN_MINUTES,
  maxHours: MAX_RUN_HOURS,
};

const HOURS_AND_MINUTES = /^(\d{1,2})[:h]([0-5]\d)(?:h|min)?$/;
const MINUTES = /^(\d{1,4})min$/;

/** Reads "2,5", "2.5 h", "2:30" or "150 min" as whole minutes. */
function parseDuration(text: string): ParseResult<number> {
  const compactText = text.toLowerCase().replace(/\s/g, '');
  const clockMatch = HOURS_AND_MINUTES.exec(compactText);
  if (clockMatch) return { value: Number(clockMatch[1]) * 60 + Number(clockMatch[2]) };
  const minutesMatch = MINUTES.exec(compactText);
  if (minutesMatch) return { value: Number(minutesMatch[1]) };
  const hours = parseNumber(text, HOURS_RULE);
  return hours.error ? hours : { value: Math.round(hours.value * 60) };
}

function parseDraw(draft: ApplianceDraft): ParseResult<Appliance['draw']> {
  if (draft.drawKind === 'power') {
    const power = parseNumber(draft.power, POWER_RULE);
    return power.error ? power : { value: { powerKw: power.value } };
  }
  const duration = parseDuration(draft.duration);
  return duration.error ? duration : { value: { durationMinutes: duration.value } };
}

function parseName(text: string, otherNames: readonly string[]): ParseResult<string> {
  const name = text.trim();
  if (name === '') return { error: { code: 'missing' } };
  const isDuplicate = otherNames.some((other) => other.toLowerCase() === name.toLowerCase());
  return isDuplicate ? { error: { code: 'duplicate-name' } } : { value: name };
}

export function parseAppliance(
  draft: ApplianceDraft,
  otherNames: readonly string[],
): FormResult<ApplianceValues> {
  const result = combineFields<ApplianceValues>({
    name: parseName(draft.name, otherNames),
    energyKWh: parseNumber(draft.energyKWh, ENERGY_RULE),
    draw: parseDraw(draft),
    readyByMinute: allowEmpty(parseTimeOfDay(draft.readyByMinute)),
  });
  if (result.errors) return result;

  const durationMs = getRunDurationMs(result.value);
  const isInRange =
    durationMs >= MIN_RUN_MINUTES * MINUTE_MS && durationMs <= MAX_RUN_HOURS * HOUR_MS;
  return isInRange ? result : { errors: { draw: RUN_LENGTH_ERROR } };
}
