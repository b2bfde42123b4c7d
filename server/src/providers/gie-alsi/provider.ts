import { PROVIDER_CREDITS } from '../../../../src/domain/sources/Provider';
import type { Feed } from '../../ingest/Feed';
import { GIE_FEED_DEFAULTS } from '../gie/provider';

export const GIE_ALSI_ADDRESSES = { GIE_ALSI_URL: 'https://alsi.gie.eu/api' };

/** ALSI has AGSI's key, timing and terms. It shares the bucket too, since GIE counts calls by IP address. */
export const GIE_ALSI_FEED_DEFAULTS = {
  ...GIE_FEED_DEFAULTS,
  credit: `Source: ${PROVIDER_CREDITS['gie-alsi'].citation}`,
} satisfies Partial<Feed>;
