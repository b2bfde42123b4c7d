import type { Country } from '../../../src/domain/places/Country';
import type { OverviewRow } from '../../../src/domain/ranking/OverviewRow';
import type { DataSourceId } from '../../../src/domain/sources/Provider';
import { EU_COUNTRIES } from '../../../src/domain/places/countries';

export const EU_COUNTRY_CODES: readonly string[] = EU_COUNTRIES.map(({ code }) => code);

/** The overview figures that come from one dataset. */
export interface FigureGroup<Name extends keyof OverviewRow> {
  getFigures(country: Country): Pick<OverviewRow, Name>;
  sources: DataSourceId[];
}
