import { EU_AREA } from '../../../src/domain/places/areas';
import { COUNTRIES, getCountry } from '../../../src/domain/places/countries';

/** The countries with open prices, which only the slowest provider supplies. Germany is the default. */
const FIRST_COUNTRIES = ['DE', 'FR', 'NL', 'BE', 'AT', 'CZ', 'HU', 'CH', 'SI', 'PL', 'IT'].map(
  getCountry,
);

const DASHBOARD_TARGETS = new Set([
  EU_AREA,
  ...[...FIRST_COUNTRIES, ...COUNTRIES].flatMap(({ code, biddingZone }) => [biddingZone, code]),
]);

const RANKS = new Map([...DASHBOARD_TARGETS].map((target, index) => [target, index]));

/**
 * Orders equally due targets, lowest first, so that Dashboards fill one country after another.
 * Zones that are not a country's default, and borders, come last.
 */
export function getTargetRank(target: string): number {
  return RANKS.get(target) ?? RANKS.size;
}

/** What the app shows first: Germany, and the EU's gas storage. */
const FIRST_HISTORY_TARGETS = new Set([EU_AREA, 'DE', getCountry('DE').biddingZone]);

export function isBackfilledFirst(target: string): boolean {
  return FIRST_HISTORY_TARGETS.has(target);
}
