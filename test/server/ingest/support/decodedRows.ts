// The faults of unreliableProvider.ts for any wire format, applied to what the decoder has read.
import type { Batch } from '../../../../server/src/datasets/batch';
import type { Feed } from '../../../../server/src/ingest/Feed';
import type { SeriesPoint } from '../../../../src/domain/shared/Series';
import type { WireRow } from './unreliableProvider';

type RowTransform = (rows: WireRow[]) => WireRow[];

/** `transform` can drop items, and change their field `measure`. */
function transformItems<Item extends SeriesPoint | { gasDay: string }>(
  items: Item[],
  measure: keyof Item,
  transform: RowTransform,
): Item[] {
  const rows = items.map((item) => ({
    item,
    ...('gasDay' in item
      ? { gasDayStart: item.gasDay }
      : { timestamp: new Date(item.startMs).toISOString() }),
    values: { [measure]: item[measure] as number | null },
  }));
  return (transform(rows) as typeof rows).map(({ item, values }) => ({ ...item, ...values }));
}

function transformBatch(batch: Batch, transform: RowTransform): Batch {
  const transformPoints = <Series extends { points: SeriesPoint[] }>(series: Series): Series => ({
    ...series,
    points: transformItems(series.points, 'value', transform),
  });
  if ('points' in batch) return transformPoints(batch);
  switch (batch.dataset) {
    case 'generation':
      return { ...batch, series: batch.series.map(transformPoints) };
    case 'gas-imports':
      return { ...batch, rows: transformItems(batch.rows, 'gwhPerDay', transform) };
    case 'lng':
      return { ...batch, rows: transformItems(batch.rows, 'sendOutTWh', transform) };
    default:
      throw new Error(`Unsupported dataset: ${batch.dataset}`);
  }
}

export function transformDecodedRows(feed: Feed, transform: RowTransform): Feed {
  const { decodeResponse, decodeFallbackResponses } = feed.endpoint;
  const transformBatches = (batches: Batch[]) =>
    batches.map((batch) => transformBatch(batch, transform));
  return {
    ...feed,
    endpoint: {
      ...feed.endpoint,
      decodeResponse: async (...args) => transformBatches(await decodeResponse(...args)),
      decodeFallbackResponses:
        decodeFallbackResponses &&
        ((...args) => transformBatches(decodeFallbackResponses(...args))),
    },
  };
}
