import type { CsvCell } from '../../../domain/shared/csv';
import type { Qualifier } from '../../../domain/shared/Qualifier';
import type { DatasetId } from '../../../domain/sources/Provider';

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
  /** Required for a dataset whose licence prescribes a credit, as that of day-ahead prices does. */
  dataset?: DatasetId;
}

/** The numbers behind a chart or a ranking, for export as CSV or as an image. */
export interface DataTable {
  title: string;
  areaName: string;
  period: string;
  /** Each measure's name includes its unit. A qualifier of single rows gets a column. */
  columns: string[];
  rows: CsvCell[][];
  /** For each row, the sources to credit among the table's. By default all of them. */
  rowSourceIds?: (readonly string[])[];
  /** As in `Figure`. */
  dataset?: DatasetId;
  /** Each row's dataset, in a table that mixes several. */
  rowDatasets?: (DatasetId | undefined)[];
  /** Those that hold for every row. */
  qualifiers: Qualifier[];
}

/** Where shared content came from. */
export interface Attribution {
  sourceIds: readonly string[];
  /** The entry point's label for its data, such as "Sample data". */
  notice?: string;
}
