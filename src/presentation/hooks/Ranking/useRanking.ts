import { EU_COUNTRIES } from '../../../domain/places/countries';
import type { OverviewRow } from '../../../domain/ranking/OverviewRow';
import {
  addNonMembers,
  rankCountries,
  type Ranking,
  type RankingMetric,
} from '../../../domain/ranking/ranking';
import { compareAreaNames } from '../../i18n/placeNames';
import { usePreference } from '../Preferences/usePreference';

/** The ranking with prices in the user's chosen zones, and ties in the order of displayed names. */
export function useRanking(
  rows: readonly OverviewRow[],
  metric: RankingMetric,
  { includesNonMembers = false } = {},
): Ranking {
  const [chosenZones] = usePreference('zones');
  const memberStates = [...EU_COUNTRIES].sort((a, b) => compareAreaNames(a.code, b.code));
  const ranking = rankCountries(rows, metric, { chosenZones, memberStates });
  return includesNonMembers ? addNonMembers(ranking, rows, chosenZones) : ranking;
}
