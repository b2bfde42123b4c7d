import { getHourSpan } from '../../../../src/domain/prices/prices';
import { createTestFormatter, formatter } from '../../../support/englishFormatter';

const nowMs = Date.parse('2027-01-07T13:32Z');

test.each([
  ['Europe/Lisbon', '06:00'],
  ['Europe/Helsinki', '08:00'],
  ['America/Los_Angeles', '6 Jan 22:00'],
])('an instant shows in the device zone %s as %s', (timeZone, expected) => {
  expect(
    createTestFormatter({ timeZone }).formatRecentInstant(Date.parse('2027-01-07T06:00Z'), nowMs),
  ).toBe(expected);
});

test('an hour across the autumn clock change names both zones', () => {
  const hour = getHourSpan(Date.parse('2026-10-25T00:30Z'));
  expect(formatter.formatSpan(hour)).toBe('02:00 CEST–02:00 CET');
});

test('a date label does not shift with the device zone', () => {
  expect(
    createTestFormatter({ timeZone: 'America/Los_Angeles' }).formatRecentDate('2027-01-05', nowMs),
  ).toBe('5 Jan');
});

test('an old date label shows its year', () => {
  expect(formatter.formatRecentDate('2026-01-05', nowMs)).toBe('5 Jan 2026');
});

test.each([
  ['en', '5 January 2027'],
  ['de-AT', '5. Jänner 2027'],
  ['pl-PL', '5 stycznia 2027'],
  ['hu-HU', '2027. január 5.'],
])('a date follows %s', (locale, expected) => {
  expect(createTestFormatter({ locale }).formatFullDate('2027-01-05')).toBe(expected);
});

test('a month on its own is a name where CLDR has only its number', () => {
  expect(createTestFormatter({ locale: 'bg' }).formatDate('2027-01-05', 'shortMonth')).toBe(
    'януари',
  );
});

test('a date with a hyphen cannot break there', () => {
  expect(createTestFormatter({ locale: 'lt' }).formatDate('2027-01-05')).toBe('01\u201105');
});
