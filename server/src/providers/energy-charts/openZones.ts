import { PROVIDER_CREDITS } from '../../../../src/domain/sources/Provider';

/** Seen under CC BY in v1 responses only, so v1 is requested if v2 calls them private. */
export const V1_OPEN_ZONES = ['DK1', 'DK2', 'IT-North', 'NO2', 'PL', 'SE4'];

/** The zones whose prices Energy-Charts is expected to publish under CC BY. */
export const OPEN_ZONES: string[] = [...PROVIDER_CREDITS['energy-charts'].priceOrigin.zones];
