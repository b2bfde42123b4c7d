import { getNewestPriceDate, getSamplePrices } from '../model/prices';
import { createResponse, InvalidRequestError, type StandInProvider } from './StandInProvider';

const FIRST_DATE = '2023-01-01';
const FILE_NAME_PATTERN = /^marginalpdbc_(\d{4})(\d{2})(\d{2})\.(\d)$/;

const NOT_FOUND = createResponse(
  404,
  'text/html',
  '<!DOCTYPE html><html><body>Página no encontrada</body></html>',
);

/** The 30th of each month is reissued, so that only its version 3 exists. */
function getFileVersion(date: string): number {
  return date.endsWith('-30') ? 3 : 1;
}

export function buildPriceFile(date: string, seed: number): string {
  const spanishPrices = getSamplePrices('ES', date, seed).values;
  const rows = getSamplePrices('PT', date, seed).values.map((portuguesePrice, index) =>
    [...date.split('-'), index + 1, portuguesePrice, spanishPrices[index], ''].join(';'),
  );
  return ['MARGINALPDBC;', ...rows, '*', ''].join('\r\n');
}

export const omieStandIn: StandInProvider<'omie'> = {
  buildSettings: (baseUrl) => ({ OMIE_URL: baseUrl }),

  createRateLimiter: () => () => null,

  handleRequest({ path, query }, { seed, nowMs }) {
    const match = FILE_NAME_PATTERN.exec(query.get('filename') ?? '');
    if (path !== '/es/file-download' || query.get('parents') !== 'marginalpdbc' || !match) {
      throw new InvalidRequestError(NOT_FOUND);
    }
    const [, year, month, day, version] = match;
    const date = `${year}-${month}-${day}`;
    const isPublished = date >= FIRST_DATE && date <= getNewestPriceDate(nowMs);
    if (!isPublished || Number(version) !== getFileVersion(date)) return NOT_FOUND;
    return createResponse(200, 'application/octet-stream', buildPriceFile(date, seed));
  },
};
