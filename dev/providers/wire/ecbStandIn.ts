import { addDays, listDates } from '../../../src/domain/time/calendar';
import { getMarketDate, getMarketHour } from '../../../src/domain/time/marketTime';
import { getSampleRate, SAMPLE_CURRENCIES } from '../model/exchangeRates';
import type { SampleContext } from '../model/SampleContext';
import { createResponse, InvalidRequestError, type StandInProvider } from './StandInProvider';

const PUBLICATION_HOUR = 16;
const FIXED_HOLIDAYS = ['01-01', '05-01', '12-25', '12-26'];

function isWorkingDay(date: string): boolean {
  const isWeekend = [0, 6].includes(new Date(date).getUTCDay());
  return !isWeekend && !FIXED_HOLIDAYS.includes(date.slice(5));
}

function buildDayElement(date: string, seed: number): string {
  const rates = SAMPLE_CURRENCIES.map(
    (currency) => `<Cube currency="${currency}" rate="${getSampleRate(currency, date, seed)}"/>`,
  );
  return `<Cube time="${date}">${rates.join('')}</Cube>`;
}

/** The working days among the last `dayCount`, newest first. */
export function buildRateFile(dayCount: number, { seed, nowMs }: SampleContext): string {
  const to = addDays(getMarketDate(nowMs), getMarketHour(nowMs) >= PUBLICATION_HOUR ? 0 : -1);
  const dates = listDates({ from: addDays(to, 1 - dayCount), to }).filter(isWorkingDay);
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01" xmlns="http://www.ecb.int/vocabulary/2002-08-01/eurofxref">',
    '<gesmes:subject>Reference rates</gesmes:subject>',
    '<gesmes:Sender><gesmes:name>European Central Bank</gesmes:name></gesmes:Sender>',
    '<Cube>',
    ...dates.reverse().map((date) => buildDayElement(date, seed)),
    '</Cube>',
    '</gesmes:Envelope>',
  ].join('\n');
}

export const ecbStandIn: StandInProvider<'ecb'> = {
  buildSettings: (baseUrl) => ({ ECB_URL: baseUrl }),

  createRateLimiter: () => () => null,

  handleRequest({ path }, context) {
    if (path !== '/stats/eurofxref/eurofxref-hist-90d.xml') {
      throw new InvalidRequestError(createResponse(404, 'text/html', '<html>Not found</html>'));
    }
    return createResponse(200, 'text/xml', buildRateFile(90, context));
  },
};
