import { DAY_MS, HOUR_MS } from '../../../../src/domain/time/durations';
import { getMarketDate } from '../../../../src/domain/time/marketTime';
import type { Feed } from '../../ingest/Feed';
import { HISTORY_TARGET } from './decodeFuel';
import { oilBulletinFuel } from './endpoints';
import { OIL_BULLETIN_BUCKET, OIL_BULLETIN_CREDIT } from './provider';

export const oilBulletinFuelFeed: Feed = {
  endpoint: oilBulletinFuel,
  bucket: OIL_BULLETIN_BUCKET,
  // The history workbook holds every week, so reading it weekly refills any missed bulletin.
  cadence: ({ target, nowMs }) => nowMs + (target === HISTORY_TARGET ? 7 * DAY_MS : 6 * HOUR_MS),
  // The bulletin skips a week around holidays.
  freshness: (nowMs, target) => nowMs - (target === HISTORY_TARGET ? 28 : 21) * DAY_MS,
  getLastDay: getMarketDate,
  currentDays: 1,
  credit: OIL_BULLETIN_CREDIT,
  licence: 'Reproduction is allowed if the source is named',
};
