import { groupBy } from '../shared/groupBy';
import type { ProviderId } from '../sources/Provider';
import { splitIntoSegments } from '../time/intervals';
import { countMinutes } from '../time/marketTime';
import type { PriceInterval } from './prices';

/** Among open prices, the provider listed first wins. */
export const PRICE_PROVIDERS: readonly ProviderId[] = [
  'omie',
  'energy-charts',
  'energinet',
  'entsoe',
];

export interface LicensedPrice extends PriceInterval {
  provider: ProviderId;
  /** Whether its licence allows publication. */
  isOpen: boolean;
}

/** Which stored prices a server may publish. */
export interface PriceAccess {
  includeRestricted: boolean;
  /** None of their prices is published, whatever its licence. */
  withheldProviders: readonly ProviderId[];
}

function shouldReplace(earlier: LicensedPrice, later: LicensedPrice): boolean {
  if (earlier.isOpen !== later.isOpen) return later.isOpen;
  if (earlier.provider === later.provider) return true;
  if (later.isOpen) {
    return PRICE_PROVIDERS.indexOf(later.provider) < PRICE_PROVIDERS.indexOf(earlier.provider);
  }
  if (countMinutes(earlier) !== countMinutes(later)) {
    return countMinutes(later) < countMinutes(earlier);
  }
  return earlier.eurPerMWh !== later.eurPerMWh;
}

/**
 * One price for each time, oldest first, from `prices` in the order of their arrival. An open price
 * beats a restricted one, and under equal licences a provider revises its own price. Between
 * providers, `PRICE_PROVIDERS` decides among open prices; a restricted price replaces another only
 * with a shorter interval, or a different price for an equally long one. A price that is replaced in
 * part keeps the rest of its interval.
 */
function resolveOverlaps(prices: readonly LicensedPrice[]): LicensedPrice[] {
  const resolved: LicensedPrice[] = [];
  let previousPrice: LicensedPrice | undefined;
  for (const { startMs, endMs, items } of splitIntoSegments(prices)) {
    const price = items.reduce((current, next) => (shouldReplace(current, next) ? next : current));
    const lastResolved = resolved.at(-1);
    if (lastResolved && price === previousPrice) lastResolved.endMs = endMs;
    else resolved.push({ ...price, startMs, endMs });
    previousPrice = price;
  }
  return resolved;
}

/**
 * A zone's prices to store after a response: each provider's open prices, which can overlap another
 * provider's, and one restricted price for each time that has no open one.
 */
export function mergePrices(
  stored: readonly LicensedPrice[],
  incoming: readonly LicensedPrice[],
): LicensedPrice[] {
  const prices = [...stored, ...incoming];
  const openByProvider = groupBy(
    prices.filter((price) => price.isOpen),
    (price) => price.provider,
  );
  return [
    ...[...openByProvider.values()].flatMap(resolveOverlaps),
    ...resolveOverlaps(prices).filter((price) => !price.isOpen),
  ];
}

/** The prices to publish from a zone's stored ones, oldest first and without overlaps. */
export function selectServedPrices(
  stored: readonly LicensedPrice[],
  { includeRestricted, withheldProviders }: PriceAccess,
): LicensedPrice[] {
  return resolveOverlaps(
    stored.filter(
      ({ isOpen, provider }) =>
        (isOpen || includeRestricted) && !withheldProviders.includes(provider),
    ),
  );
}
