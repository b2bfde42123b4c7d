import { listDates } from '../../src/domain/time/calendar';
import { buildFrenchGermanFlows } from '../app/support/mapFixtures';

/** France exports a net 1,500 MW to Germany on each day. */
export function buildDailyFlows(from: string, to: string) {
  return listDates({ from, to }).flatMap((date) => buildFrenchGermanFlows({ date }));
}
