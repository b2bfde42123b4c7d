import type { CsvCell } from '../../../domain/shared/csv';
import type { Qualifier } from '../../../domain/shared/Qualifier';

/**
 * A displayed result, put into words for the explanation sheet and for quoting. Where a chart takes
 * its summary from `statement`, `meaning` and `arithmetic` are getters, so only the sheet builds them.
 */
export interface Figure {
  /** "Gas supply". */
  title: string;
  /** "Germany". */
  areaName: string;
  /** The value as its card shows it: "39 days". */
  headline: string;
  /** "Gas day 5 January 2027". */
  period: string;
  /** What the figure is, in plain words. */
  meaning: string;
  /** The steps that give the headline, with the real numbers. */
  arithmetic: string[];
  /** One clause with place, value and period. Qualifiers and the source are added to it. */
  statement: string;
  qualifiers: Qualifier[];
  /** The codes of the zones whose day-ahead prices it quotes. Their licence can prescribe a credit. */
  priceZones?: string[];
}

/** The numbers behind a chart or a ranking, for export as CSV or as an image. */
export interface DataTable {
  title: string;
  areaName: string;
  period: string;
  /** Dates the file name of a table whose rows share no `period`. */
  fileDate?: string;
  /** Each measure's name includes its unit. A qualifier of single rows gets a column. */
  columns: string[];
  rows: CsvCell[][];
  /** For each row, the sources to credit among the table's. By default all of them. */
  rowSourceIds?: (readonly string[])[];
  /** As in `Figure`. */
  priceZones?: string[];
  /** The zone of each row that is a price, in place of `priceZones` where the rows differ. */
  rowPriceZones?: (string | undefined)[];
  /** Those that hold for every row. */
  qualifiers: Qualifier[];
}

/** Where shared content came from. */
export interface Attribution {
  sourceIds: readonly string[];
  /** The entry point's label for its data, such as "Sample data". */
  notice?: string;
}
