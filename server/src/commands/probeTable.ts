import { getDataset } from '../datasets/batch';
import type { Probe } from './probeFeeds';

const UNKNOWN = '-';

/** Matches the decoders' messages for a missing or invalid key. */
const KEY_REJECTION_PATTERN = /denied|unauthorized|authentication/i;

function formatAnswer(answer: boolean | null): string {
  if (answer === null) return UNKNOWN;
  return answer ? 'yes' : 'no';
}

function formatKeyAccepted({ feed, rows, problem }: Probe): string {
  if (!feed.requiredSetting) return 'no key needed';
  if (rows) return 'yes';
  return KEY_REJECTION_PATTERN.test(problem ?? '') ? 'no' : UNKNOWN;
}

function formatNewestTime({ dataset, rows }: Probe): string {
  const times = rows?.flatMap((row) => getDataset(dataset).getRowTime(row) ?? []) ?? [];
  return times.sort().at(-1) ?? UNKNOWN;
}

const COLUMNS: [heading: string, formatCell: (probe: Probe) => string][] = [
  ['Provider', ({ feed }) => feed.endpoint.provider],
  ['Dataset', ({ dataset }) => dataset],
  ['Target', ({ target }) => target],
  ['Reachable', ({ isReachable }) => formatAnswer(isReachable)],
  ['Key accepted', formatKeyAccepted],
  ['Rows', ({ rows }) => String(rows?.length ?? UNKNOWN)],
  ['Newest', formatNewestTime],
  ['Result', ({ outcome, problem }) => (problem ? `${outcome}: ${problem}` : outcome)],
];

export function formatProbeTable(probes: Probe[]): string {
  const paddedColumns = COLUMNS.map(([heading, formatCell]) => {
    const cells = [heading, ...probes.map(formatCell)];
    const width = Math.max(...cells.map((cell) => cell.length));
    return cells.map((cell) => cell.padEnd(width));
  });
  return Array.from({ length: probes.length + 1 }, (_, lineIndex) =>
    paddedColumns
      .map((cells) => cells[lineIndex])
      .join('  ')
      .trimEnd(),
  ).join('\n');
}
