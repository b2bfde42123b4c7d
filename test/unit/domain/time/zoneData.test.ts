import { MARKET_TIME_ZONE } from '../../../../src/domain/time/marketTime';
import { moment } from '../../../../src/domain/time/zonedMoment';

// This reads the real clock on purpose. When it fails, upgrade moment-timezone and release the app.
test('the bundled time zone data has clock changes for two more years', () => {
  const lastChangeMs = moment.tz.zone(MARKET_TIME_ZONE)!.untils.findLast(Number.isFinite);

  expect(lastChangeMs).toBeGreaterThan(moment().add(2, 'years').valueOf());
});
