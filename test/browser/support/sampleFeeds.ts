// Which history the sample database holds. Every day of it costs time in each run.
import { getFeedName, type Feed } from '../../../server/src/ingest/Feed';
import { POWER_HISTORY_DAYS, YEAR_DAYS } from '../../../server/src/ingest/scheduleDays';
import { findCountryCodeOfArea } from '../../../server/src/providers/shared/areas';
import { FEEDS } from '../../../server/src/registry';

const SHORT_HISTORY_DAYS = 36;

/** The other power provider supplies the history that the API serves. */
const DUPLICATE_HISTORY_FEEDS = [
  'entsoe prices',
  'energy-charts generation',
  'energy-charts flows',
];

const LONG_HISTORIES = [
  { datasets: ['prices', 'generation', 'load'], countries: ['DK', 'FR'], days: YEAR_DAYS + 2 },
  { datasets: ['prices', 'generation', 'load'], countries: ['DE', 'ES'], days: POWER_HISTORY_DAYS },
  { datasets: ['flows'], countries: ['FR'], days: 401 },
];

type LongHistory = (typeof LONG_HISTORIES)[number];

function isPowerFeed(feed: Feed): boolean {
  const hasLongHistory = LONG_HISTORIES.some(({ datasets }) =>
    datasets.includes(feed.endpoint.dataset),
  );
  return hasLongHistory && getFeedName(feed) !== 'entsog flows';
}

function setHistoryDays(feed: Feed, days: number): Feed {
  const isDuplicate = DUPLICATE_HISTORY_FEEDS.includes(getFeedName(feed));
  return { ...feed, history: isDuplicate ? undefined : { ...feed.history!, days } };
}

/** A target is a country, a zone or a border. */
function findLongHistory({ endpoint }: Feed, target: string): LongHistory | undefined {
  const codes = target.split('>').map(findCountryCodeOfArea);
  return LONG_HISTORIES.find(
    ({ datasets, countries }) =>
      datasets.includes(endpoint.dataset) && countries.some((code) => codes.includes(code)),
  );
}

/** Without `longHistory`, the feeds for the targets that have none. */
function listPowerFeeds(longHistory?: LongHistory): Feed[] {
  return FEEDS.filter(isPowerFeed).flatMap((feed) => {
    const targets = feed.endpoint.targets.filter(
      (target) => findLongHistory(feed, target) === longHistory,
    );
    if (targets.length === 0) return [];
    const days = longHistory?.days ?? SHORT_HISTORY_DAYS;
    return { ...setHistoryDays(feed, days), endpoint: { ...feed.endpoint, targets } };
  });
}

/** The parts share no task, so they can be filled in parallel. */
export const SAMPLE_FEED_PARTS: readonly Feed[][] = [
  FEEDS.filter((feed) => !isPowerFeed(feed)),
  listPowerFeeds(),
  ...LONG_HISTORIES.map(listPowerFeeds),
];
