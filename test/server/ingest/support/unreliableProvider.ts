// Faults that leave a well-formed response, for the JSON providers whose rows are in `data`.
import { getMarketDate } from '../../../../src/domain/time/marketTime';
import { ENERGY_CHARTS_NO_DATA, type Fault } from './faultProxy';

/** A row of Energy-Charts or of GIE. */
export interface WireRow {
  timestamp?: string;
  values?: Record<string, number | null>;
  gasDayStart?: string;
  full?: string;
}

export function getRowDate({ timestamp, gasDayStart }: WireRow): string {
  return gasDayStart ?? getMarketDate(Date.parse(timestamp!));
}

export function transformRows(transform: (rows: WireRow[]) => WireRow[]): Fault {
  return (exchange) => {
    const text = exchange.body.toString();
    const document = text.startsWith('{') ? JSON.parse(text) : { data: [] };
    const data = transform(document.data);
    const isGie = 'total' in document;
    if (data.length === 0 && !isGie) return ENERGY_CHARTS_NO_DATA(exchange);
    exchange.response.end(
      JSON.stringify({ ...document, data, ...(isGie && { total: data.length }) }),
    );
  };
}

export function keepDates(predicate: (date: string) => boolean): Fault {
  return transformRows((rows) => rows.filter((row) => predicate(getRowDate(row))));
}
