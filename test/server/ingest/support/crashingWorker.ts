// A worker process that sends itself SIGKILL right after issuing a given statement of its data
// writes. It starts once stdin has delivered `{nowMs, fatalStatementNumber}` as JSON.
import { readFileSync } from 'node:fs';
import { createPool } from '../../../../server/src/database/pool';
import { startWorker } from '../../../../server/src/ingest/startWorker';
import { createLogger } from '../../../../server/src/logger';
import { parseSettings } from '../../../../server/src/settings';
import { CRASH_FEEDS } from './crashFeeds';
import { IMMEDIATE_WORKER_PACING } from './immediatePacing';

const DATA_WRITE_PATTERN = /^\s*(INSERT INTO|DELETE FROM) (?!feed_tasks|rate_buckets)/;
const STDIN_DESCRIPTOR = 0;

const { nowMs, fatalStatementNumber } = JSON.parse(readFileSync(STDIN_DESCRIPTOR, 'utf8'));
const settings = parseSettings(process.env);
const pool = createPool(settings.DATABASE_URL!);
let statementCount = 0;

pool.on('connect', (client) => {
  let isWritingData = false;
  client.query = new Proxy(client.query, {
    apply(query, _this, parameters) {
      const result = Reflect.apply(query, client, parameters);
      const sql = String(parameters[0]);
      isWritingData ||= DATA_WRITE_PATTERN.test(sql);
      if (isWritingData) statementCount += 1;
      if (statementCount === fatalStatementNumber) process.kill(process.pid, 'SIGKILL');
      if (sql === 'COMMIT') isWritingData = false;
      return result;
    },
  });
});

void startWorker({
  pool,
  settings,
  clock: { now: () => nowMs },
  pacing: IMMEDIATE_WORKER_PACING,
  logger: createLogger(settings, { level: 'error' }),
  feeds: CRASH_FEEDS,
});
