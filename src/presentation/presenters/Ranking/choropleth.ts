import { t } from '@lingui/core/macro';
import { findClassThresholds } from '../../../domain/ranking/classThresholds';
import { createSort, sortComparisons } from '../../../domain/ranking/comparisonSort';
import { isRankable, type Ranking, type RankingEntry } from '../../../domain/ranking/ranking';
import type { Formatter } from '../../i18n/Formatter';
import { compareAreaNames, getAreaName, getZoneName } from '../../i18n/placeNames';
import { MAP_FORMATS } from './mapFormats';
import { formatMetricValue, formatOrdinal, groupNotes, listEntryNotes } from './rankingLabels';
import { areAllEstimates } from './rankingTables';

export interface ChoroplethArea {
  code: string;
  /** From 0 for the lowest values to `SHADE_COUNT - 1`. Null if the figure cannot be compared. */
  shadeIndex: number | null;
  /** The value and its marks. Null without a value. */
  text: string | null;
  /** For screen readers. */
  label: string;
}

/** A ranking as the map draws it. */
export interface Choropleth {
  /** In the ranking's order, with the countries outside the EU in their place by value. */
  areas: ChoroplethArea[];
  /** Lowest first. */
  classes: { shadeIndex: number; text: string }[];
  footnotes: string[];
}

const SHADE_COUNT = 5;
const ZONE_MARK = '*';
const NOTE_MARK = '†';

/** Spreads fewer classes than shades over the whole scale. */
function getShadeIndex(classIndex: number, thresholdCount: number): number {
  const fraction = thresholdCount === 0 ? 0.5 : classIndex / thresholdCount;
  return Math.round(fraction * (SHADE_COUNT - 1));
}

function formatClass(lower: string | undefined, upper: string | undefined): string {
  if (lower !== undefined && upper !== undefined) {
    return t({
      message: `${lower} to ${upper}`,
      comment: 'A range of values in a map legend. It excludes upper',
    });
  }
  if (upper !== undefined) return t({ message: `under ${upper}`, comment: 'In a map legend' });
  if (lower !== undefined) return t({ message: `${lower} or more`, comment: 'In a map legend' });
  return t({ message: `all values`, comment: 'In a map legend that has only one colour' });
}

function getPartialZoneCode({ country, zone, value }: RankingEntry): string | null {
  return value !== null && zone && country.zones.length > 1 ? zone.code : null;
}

/** The notes of an entry that has a value, without its zone and without one that all share. */
function listMarkedNotes(
  entry: RankingEntry,
  ranking: Ranking,
  nowMs: number,
  formatter: Formatter,
): string[] {
  if (entry.value === null) return [];
  const estimate = entry.estimate && !areAllEstimates(ranking);
  return listEntryNotes({ ...entry, zone: null, estimate }, ranking, 'long', nowMs, formatter);
}

function listFootnotes(ranking: Ranking, nowMs: number, formatter: Formatter): string[] {
  const zones = ranking.entries
    .flatMap((entry) => getPartialZoneCode(entry) ?? [])
    .map(getZoneName)
    .join('; ');
  const notes = ranking.entries
    .map((entry) => ({
      name: getAreaName(entry.country.code),
      note: listMarkedNotes(entry, ranking, nowMs, formatter).join(', '),
    }))
    .filter(({ note }) => note !== '');
  return [
    zones !== '' && `${ZONE_MARK} ${t`One of several price zones: ${zones}`}`,
    ...groupNotes(notes).map((note) => `${NOTE_MARK} ${note}`),
    areAllEstimates(ranking) && t`All values are estimates.`,
  ].filter((footnote) => footnote !== false);
}

export function createChoropleth(
  ranking: Ranking,
  nowMs: number,
  formatter: Formatter,
): Choropleth {
  const { metric, entries } = ranking;
  const {
    resolution,
    maximum = Infinity,
    formatLabel,
    formatThreshold = formatLabel,
  } = MAP_FORMATS[metric];
  const values = entries.filter(isRankable).map(({ value }) => Math.min(value, maximum));
  const thresholds = findClassThresholds(values, resolution);
  const bounds = thresholds.map((threshold) => formatThreshold(threshold, formatter));

  /** A value that is rounded up to a threshold belongs above it, so label and legend agree. */
  function findShadeIndex(value: number): number {
    const label = formatLabel(value, formatter);
    const reachedThresholds = thresholds.filter(
      (threshold) => value >= threshold || label === formatLabel(threshold, formatter),
    );
    return getShadeIndex(reachedThresholds.length, thresholds.length);
  }

  function createArea(entry: RankingEntry): ChoroplethArea {
    const { country, value, rank } = entry;
    const zoneMark = getPartialZoneCode(entry) === null ? '' : ZONE_MARK;
    const noteMark = listMarkedNotes(entry, ranking, nowMs, formatter).length > 0 ? NOTE_MARK : '';
    const labelParts = [
      getAreaName(country.code),
      rank !== null && formatOrdinal(rank),
      value !== null && formatMetricValue(value, metric, formatter),
      ...listEntryNotes(entry, ranking, 'long', nowMs, formatter),
    ];
    return {
      code: country.code,
      shadeIndex: isRankable(entry) ? findShadeIndex(entry.value) : null,
      text: value === null ? null : formatLabel(value, formatter) + zoneMark + noteMark,
      label: labelParts.filter(Boolean).join(', '),
    };
  }

  const [sorted] = sortComparisons([{ ranking, entries }], createSort(metric), compareAreaNames);
  return {
    areas: sorted!.entries.map(createArea),
    classes: Array.from({ length: values.length > 0 ? bounds.length + 1 : 0 }, (_, index) => ({
      shadeIndex: getShadeIndex(index, bounds.length),
      text: formatClass(bounds[index - 1], bounds[index]),
    })),
    footnotes: listFootnotes(ranking, nowMs, formatter),
  };
}
