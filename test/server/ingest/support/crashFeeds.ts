import { selectFeed } from './selectFeed';

const history = { days: 30, chunkDays: 1 };

/** Feeds whose writes take several statements, with enough backfill to outlast every crash. */
export const CRASH_FEEDS = [
  selectFeed('energy-charts prices', ['CH'], { history }),
  selectFeed('energy-charts generation', ['CH'], { history }),
  selectFeed('gie gas', ['AT'], { history: { days: 90, chunkDays: 2 } }),
];
