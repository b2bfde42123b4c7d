import { useMemo } from 'react';
import { createRatesQuery } from '../../../application/queries/rates';
import { findConversion } from '../../../domain/money/conversion';
import { getCountryCurrency, type Currency } from '../../../domain/money/currencies';
import type { ExchangeRate } from '../../../domain/money/ExchangeRate';
import { applyConversion, type Formatter } from '../../i18n/Formatter';
import { useFormatter } from '../App/useFormatter';
import { usePreference } from '../Preferences/usePreference';
import { useUserCountry } from '../Preferences/useUserCountry';
import { useQuery, type QueryResult } from '../Query/useQuery';

interface Money {
  /** In the user's own money for their country, and otherwise or without a recent rate in euros. */
  formatter: Formatter;
  rates: QueryResult<ExchangeRate>;
}

/** The rates of `currency`. A failed request is not reported, because euros stand in. */
export function useRates(currency: Currency): QueryResult<ExchangeRate> {
  const rates = useQuery(createRatesQuery(currency), { isShown: false });
  return { ...rates, isLoading: false, hasFailed: false };
}

/** How to show a current figure of `areaCode` whose day is `date`. */
export function useMoney(areaCode: string, date: string | undefined): Money {
  const euroFormatter = useFormatter();
  const [prefersEuros] = usePreference('prefersEuros');
  const isOwnCountry = useUserCountry().country.code === areaCode;
  const currency = isOwnCountry && !prefersEuros ? getCountryCurrency(areaCode) : 'EUR';
  const rates = useRates(currency);

  const formatter = useMemo(() => {
    const conversion = date === undefined ? null : findConversion(rates.rows, currency, date);
    return conversion?.rateDate ? applyConversion(euroFormatter, conversion) : euroFormatter;
  }, [euroFormatter, rates.rows, currency, date]);
  return { formatter, rates };
}

/** What a card adds to its queries, so that it credits the ECB only where it has converted. */
export function listRateQueries({ formatter, rates }: Money): QueryResult[] {
  return formatter.conversion.rateDate === null ? [] : [rates];
}
