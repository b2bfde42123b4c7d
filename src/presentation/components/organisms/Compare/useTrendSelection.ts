import type { Country } from '../../../../domain/places/Country';
import type { ComparedCountry } from '../../../../domain/ranking/comparison';
import type { TrendRange } from '../../../../domain/ranking/trendPoints';
import { useQueries, type QueryResult } from '../../../hooks/Query/useQuery';
import {
  useLimitedSelection,
  type LimitedSelection,
} from '../../../hooks/Ranking/useLimitedSelection';
import { getAreaName } from '../../../i18n/placeNames';
import { getReasonLabel, groupNotes } from '../../../presenters/Ranking/rankingLabels';
import type { TrendSource } from './trendSources';

export interface TrendSelection<Row = unknown> extends LimitedSelection {
  /** The countries that can have the data. */
  candidates: Country[];
  selectedCountries: ComparedCountry[];
  /** One for each of `selectedCountries`. */
  queries: QueryResult<Row>[];
  /** Why a country has no values: "Finland: No storage". */
  notes: string[];
}

/** Up to `limit` of `countries`, with one request for each. */
export function useTrendSelection<Row>(
  { createQuery, absentReason }: TrendSource<Row>,
  countries: readonly ComparedCountry[],
  range: TrendRange,
  limit: number,
): TrendSelection<Row> {
  const candidates = countries
    .filter((compared) => createQuery(compared, range))
    .map(({ country }) => country);
  const selection = useLimitedSelection(
    candidates.map(({ code }) => code),
    limit,
  );
  const selectedCountries = countries.filter(({ country }) =>
    selection.selectedCodes.includes(country.code),
  );
  const queries = useQueries(selectedCountries.map((compared) => createQuery(compared, range)));

  const notes = countries.flatMap((compared) => {
    const name = getAreaName(compared.country.code);
    if (!candidates.includes(compared.country)) return { name, note: getReasonLabel(absentReason) };
    const query = queries[selectedCountries.indexOf(compared)];
    if (!query?.hasResponse || query.rows.length > 0) return [];
    return { name, note: getReasonLabel(query.isWithheld ? 'withheld' : 'no-data') };
  });
  return { ...selection, candidates, selectedCountries, queries, notes: groupNotes(notes) };
}
