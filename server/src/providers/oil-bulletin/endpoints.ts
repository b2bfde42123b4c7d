import type { Endpoint } from '../endpoint';
import { HISTORY_TARGET, LATEST_TARGET, decodeFuel } from './decodeFuel';

export const oilBulletinFuel: Endpoint = {
  provider: 'oil-bulletin',
  dataset: 'fuel',
  targets: [LATEST_TARGET, HISTORY_TARGET],
  buildRequest: (target, _range, settings) => ({
    url: target === HISTORY_TARGET ? settings.OIL_BULLETIN_HISTORY_URL : settings.OIL_BULLETIN_URL,
  }),
  decodeResponse: decodeFuel,
};
