import {
  ENERGY_SOURCES,
  type EnergySource,
  type IncompleteReason,
} from '../../../../src/domain/generation/GenerationSample';
import type { GenerationMix } from '../../../../src/domain/generation/generation';
import {
  getIncompleteMinutes,
  rollUpDays,
  rollUpHours,
  rollUpIntervals,
  type MixInterval,
} from '../../../../src/domain/generation/generationRollup';
import { listAcceptedMixes } from '../../../../src/domain/generation/generationVerdict';
import type { RollupTable, SeriesKey } from '../rollups/RollupTable';
import type { Column } from '../shared/upsert';
import { readStoredDays } from './generationReports';

export type StoredMix = SeriesKey & MixInterval;

interface MixValues extends Record<EnergySource, number | null> {
  incomplete_reason: IncompleteReason | null;
  incomplete_minutes: number;
}

export const GENERATION_MIXES: RollupTable<MixInterval, MixValues> = {
  name: 'generation_mixes',
  valueColumns: [
    ['incomplete_reason', 'text', (interval) => interval.incompleteReason ?? null],
    ['incomplete_minutes', 'integer', getIncompleteMinutes],
    ...ENERGY_SOURCES.map((source): Column<MixInterval> => [
      source,
      'float8',
      ({ mix }) => mix[source] ?? null,
    ]),
  ],
  // Both providers share the country table's mark.
  coverageCondition: "incomplete_reason IS NULL OR incomplete_reason = 'unreported-source'",
  parseValues(values) {
    const mix: GenerationMix = {};
    for (const source of ENERGY_SOURCES) {
      const mw = values[source];
      if (mw !== null) mix[source] = mw;
    }
    const { incomplete_reason: incompleteReason, incomplete_minutes: incompleteMinutes } = values;
    return {
      mix,
      ...(incompleteReason && { incompleteReason }),
      ...(incompleteMinutes > 0 && { incompleteMinutes }),
    };
  },
  async readIntervals(database, key, range) {
    const days = await readStoredDays(database, key, range);
    return days.flatMap((day) => listAcceptedMixes(day.intervals));
  },
  rollUpDays,
  rollUpHours,
  rollUp: rollUpIntervals,
};
