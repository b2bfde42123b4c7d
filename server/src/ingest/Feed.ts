import { addDays, type DateRange } from '../../../src/domain/time/calendar';
import type { Endpoint } from '../providers/endpoint';
import type { KeySetting } from '../secrets';
import type { Settings } from '../settings';
import type { Cadence } from './cadence';
import type { Freshness } from './overdue';
import type { RateBucket } from './RateBucket';

/** When to call one endpoint, and for which days. Every day count ends on `getLastDay`. */
export interface Feed {
  endpoint: Endpoint;
  bucket: RateBucket;
  /** Without this setting the feed is "not configured" and is never called. */
  requiredSetting?: KeySetting;
  cadence: Cadence;
  /** Decides when /sources reports a target as overdue. */
  freshness: Freshness;
  /** Set if the provider covers only some targets. One that has never had data is then no problem. */
  hasOptionalTargets?: boolean;
  /** The newest day that the provider can have. */
  getLastDay(nowMs: number): string;
  /** The days that a current call asks for. */
  currentDays: number;
  /** The days that the provider may still revise, which are read once a day. Defaults to `currentDays`. */
  revisionDays?: number;
  /** The days to backfill, the most that one call asks for, and the provider's first day if known. */
  history?: { days: number; chunkDays: number; firstDay?: string };
  /** A function receives the time of the last download, for a provider whose citation has it. */
  credit: string | ((downloadedMs: number) => string);
  licence: string;
}

export function getFeedName({ endpoint }: Feed): string {
  return `${endpoint.provider} ${endpoint.dataset}`;
}

export function isConfigured({ requiredSetting }: Feed, settings: Settings): boolean {
  return requiredSetting === undefined || settings[requiredSetting] !== undefined;
}

/** The feed's newest `dayCount` days. */
export function getRecentRange(feed: Feed, dayCount: number, nowMs: number): DateRange {
  const to = feed.getLastDay(nowMs);
  return { from: addDays(to, 1 - dayCount), to };
}

export function getRevisionWindow(feed: Feed, nowMs: number): DateRange {
  return getRecentRange(feed, feed.revisionDays ?? feed.currentDays, nowMs);
}
