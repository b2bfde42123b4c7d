import type pg from 'pg';
import type { Clock } from '../../../src/domain/time/Clock';
import type { Logger } from '../logger';
import type { Settings } from '../settings';
import type { Feed } from './Feed';
import type { Pacing } from './pacing';

export interface IngestContext {
  pool: pg.Pool;
  settings: Settings;
  clock: Clock;
  pacing: Pacing;
  logger: Logger;
  feeds: readonly Feed[];
}
