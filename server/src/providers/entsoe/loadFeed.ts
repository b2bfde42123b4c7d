import type { Feed } from '../../ingest/Feed';
import type { Endpoint } from '../endpoint';
import { GENERATION_COUNTRY_CODES } from '../shared/areas';
import { decodeLoad, decodeZoneLoad } from './decodeLoad';
import { getEic } from './eics';
import { defineCountryRequests } from './endpoints';
import { entsoeGenerationFeed } from './feeds';

export const entsoeLoad: Endpoint = {
  provider: 'entsoe',
  dataset: 'load',
  targets: GENERATION_COUNTRY_CODES,
  ...defineCountryRequests((area) => ({
    documentType: 'A65',
    processType: 'A16',
    outBiddingZone_Domain: getEic(area),
  })),
  decodeResponse: decodeLoad,
  decodeFallbackResponses: decodeZoneLoad,
};

export const entsoeLoadFeed: Feed = { ...entsoeGenerationFeed, endpoint: entsoeLoad };
