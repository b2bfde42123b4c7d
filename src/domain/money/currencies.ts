export const CURRENCIES = ['EUR', 'CHF', 'CZK', 'DKK', 'HUF', 'NOK', 'PLN', 'RON', 'SEK'] as const;

export type Currency = (typeof CURRENCIES)[number];

/** The unit in which a household's bill prices a kWh. */
export interface BillUnit {
  symbol: string;
  /** 2 where the unit is a hundredth of the currency, and 0 where it is the currency itself. */
  exponent: 0 | 2;
  /** Of a displayed price. */
  decimals: number;
}

export const BILL_UNITS: Record<Currency, BillUnit> = {
  EUR: { symbol: 'ct', exponent: 2, decimals: 2 },
  CHF: { symbol: 'Rp.', exponent: 2, decimals: 2 },
  CZK: { symbol: 'Kč', exponent: 0, decimals: 2 },
  DKK: { symbol: 'øre', exponent: 2, decimals: 0 },
  HUF: { symbol: 'Ft', exponent: 0, decimals: 1 },
  NOK: { symbol: 'øre', exponent: 2, decimals: 0 },
  PLN: { symbol: 'zł', exponent: 0, decimals: 3 },
  RON: { symbol: 'lei', exponent: 0, decimals: 3 },
  SEK: { symbol: 'öre', exponent: 2, decimals: 0 },
};

/** The symbols that each country uses for its own currency. */
export const CURRENCY_SYMBOLS: Record<Currency, string> = {
  EUR: '€',
  CHF: 'CHF',
  CZK: 'Kč',
  DKK: 'kr',
  HUF: 'Ft',
  NOK: 'kr',
  PLN: 'zł',
  RON: 'lei',
  SEK: 'kr',
};

const COUNTRY_CURRENCIES: Record<string, Currency> = {
  CH: 'CHF',
  CZ: 'CZK',
  DK: 'DKK',
  HU: 'HUF',
  NO: 'NOK',
  PL: 'PLN',
  RO: 'RON',
  SE: 'SEK',
};

export function getCountryCurrency(countryCode: string): Currency {
  return COUNTRY_CURRENCIES[countryCode] ?? 'EUR';
}
