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
function selectCountries(feed: Feed, countries: readonly string[]): Feed {
  const targets = feed.endpoint.targets.filter((target) =>
    target.split('>').some((area) => countries.includes(findCountryCodeOfArea(area) ?? area)),
  );
  return { ...feed, endpoint: { ...feed.endpoint, targets } };
}

/** The feeds of each pass of the fill: five weeks of power data for all, then the long histories. */
export const SAMPLE_FEED_PASSES: readonly Feed[][] = [
  FEEDS.map((feed) => (isPowerFeed(feed) ? setHistoryDays(feed, SHORT_HISTORY_DAYS) : feed)),
  LONG_HISTORIES.flatMap(({ datasets, countries, days }) =>
    FEEDS.filter((feed) => isPowerFeed(feed) && datasets.includes(feed.endpoint.dataset)).map(
      (feed) => selectCountries(setHistoryDays(feed, days), countries),
    ),
  ),
];
