import { DAY_MS } from '../../../src/domain/time/durations';
import { createNoise } from './noise';

/** Rough units per euro. The server stores neither the dollar nor the yen. */
// prettier-ignore
const MEAN_RATES = {
  USD: 1.12, JPY: 177, CZK: 24.4, DKK: 7.47, GBP: 0.85, HUF: 365, PLN: 4.38, RON: 5.34, SEK: 11.2,
  CHF: 0.93, NOK: 10.7,
};

type SampleCurrency = keyof typeof MEAN_RATES;

export const SAMPLE_CURRENCIES = Object.keys(MEAN_RATES) as SampleCurrency[];

export function getSampleRate(currency: SampleCurrency, date: string, seed: number): number {
  // The Danish krone is pegged to the euro.
  const amplitude = currency === 'DKK' ? 0.001 : 0.02;
  const drift = createNoise(seed, `rate/${currency}`, 20 * DAY_MS)(Date.parse(date));
  return Number((MEAN_RATES[currency] * (1 + amplitude * drift)).toPrecision(5));
}
