import { getCarbonIntensity } from '../../../src/domain/generation/carbon';
import { isIncomplete, isRepresentative } from '../../../src/domain/generation/generation';
import type { OverviewFigure } from '../../../src/domain/ranking/OverviewRow';
import {
  createMissingFigure,
  createShareFigure,
  type MixDetails,
} from '../../../src/domain/ranking/ranking';
import type { Queryable } from '../database/pool';
import { addChange } from './change';
import { readRankingHours, readYesterday, type ChosenMix } from './chosenMixes';
import type { FigureGroup } from './figures';

type FigureBuilder = (chosen: ChosenMix) => OverviewFigure;

function describeMix(chosen: ChosenMix): MixDetails {
  const { period, reason, provider, incompleteReason } = chosen;
  const details = { period, reason, sources: [provider] };
  return isIncomplete(chosen) ? { ...details, reason: 'incomplete', incompleteReason } : details;
}

const buildShareFigure: FigureBuilder = (chosen) =>
  createShareFigure(chosen.mix, describeMix(chosen));

const buildCarbonFigure: FigureBuilder = (chosen) => {
  const intensity = getCarbonIntensity(chosen.mix, chosen.country);
  if (!intensity) return createMissingFigure('no-data');
  return {
    ...describeMix(chosen),
    value: intensity.gPerKWh,
    estimate: true,
    otherPct: intensity.otherPct,
  };
};

/** A difference from missing time or missing generation would pass for a change. */
function isComparable(chosen: ChosenMix): boolean {
  return isRepresentative(chosen) && chosen.reason !== 'partial';
}

function getFigure(chosen: ChosenMix | undefined, buildFigure: FigureBuilder): OverviewFigure {
  if (!chosen) return createMissingFigure('no-data');
  const { previous } = chosen;
  const hasChange = previous && isComparable(chosen) && isComparable(previous);
  return addChange(buildFigure(chosen), hasChange ? buildFigure(previous) : undefined);
}

function getDayFigure(day: ChosenMix | undefined, buildFigure: FigureBuilder): OverviewFigure {
  const figure = getFigure(day, buildFigure);
  return figure.value === null ? figure : { ...figure, minutes: day?.minutes };
}

export async function readGenerationFigures(
  database: Queryable,
  countryCodes: readonly string[],
  nowMs: number,
): Promise<
  FigureGroup<'renewableShare' | 'renewableShareYesterday' | 'carbon' | 'carbonYesterday'>
> {
  const [hours, days] = await Promise.all([
    readRankingHours(database, countryCodes, nowMs),
    readYesterday(database, countryCodes, nowMs),
  ]);
  return {
    sources: [...hours, ...days].map((mix) => mix.provider),
    getFigures({ code }) {
      const hour = hours.find(({ country }) => country === code);
      const day = days.find(({ country }) => country === code);
      return {
        renewableShare: getFigure(hour, buildShareFigure),
        renewableShareYesterday: getDayFigure(day, buildShareFigure),
        carbon: getFigure(hour, buildCarbonFigure),
        carbonYesterday: getDayFigure(day, buildCarbonFigure),
      };
    },
  };
}
