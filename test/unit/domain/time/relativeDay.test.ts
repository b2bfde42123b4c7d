import { getRelativeDay } from '../../../../src/domain/time/relativeDay';

const DATES = ['2027-01-05', '2027-01-06', '2027-01-07', '2027-01-08', '2027-01-09'];

const listRelativeDays = (now: string, timeZone: string) =>
  DATES.map((date) => getRelativeDay(date, { nowMs: Date.parse(now), timeZone }));

test('three days have a relative name while the device is on the Central European date', () => {
  expect(listRelativeDays('2027-01-07T21:59:00Z', 'Europe/Helsinki')).toEqual([
    null,
    'yesterday',
    'today',
    'tomorrow',
    null,
  ]);
});

test.each([
  ['Europe/Helsinki', '2027-01-07T22:31:00Z'],
  ['Europe/Lisbon', '2027-01-07T23:31:00Z'],
])('no day has one in %s at %s', (timeZone, now) => {
  expect(listRelativeDays(now, timeZone)).toEqual([null, null, null, null, null]);
});
