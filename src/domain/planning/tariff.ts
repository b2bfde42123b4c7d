import BigNumber from 'bignumber.js';
import { z } from 'zod';
import type { Tariff } from '../preferences/Preferences';
import { shiftDecimal } from '../shared/decimal';

export const TARIFF_DECIMALS = 2;

/** The limit of both fields: 100 ct/kWh of fees, and 100% of VAT. */
export const MAX_TARIFF_VALUE = 100;

export type TariffInputError = 'ambiguous' | 'not-a-number' | 'too-precise' | 'out-of-range';

function toIssue(error: TariffInputError): { error: TariffInputError } {
  return { error };
}

/**
 * Typed text as a number with a decimal point or comma. Empty text is null: not entered. Each
 * issue's message is a `TariffInputError`.
 */
export const tariffInputSchema = z
  .string()
  .trim()
  .refine((text) => !/^[1-9]\d{0,2}[.,]\d{3}$/.test(text), toIssue('ambiguous'))
  .regex(/^(\d+[.,]?\d*|[.,]\d+)?$/, toIssue('not-a-number'))
  .refine((text) => !/[.,]\d{3}/.test(text), toIssue('too-precise'))
  .transform((text) => (text === '' ? null : Number(text.replace(',', '.'))))
  .pipe(
    z.number(toIssue('out-of-range')).max(MAX_TARIFF_VALUE, toIssue('out-of-range')).nullable(),
  );

export interface OwnPrice {
  wholesaleEurPerMWh: number;
  feesEurPerMWh: number;
  vatPct: number;
  eurPerMWh: number;
}

export function isTariffComplete(
  tariff: Tariff | undefined,
): tariff is Record<keyof Tariff, number> {
  return tariff !== undefined && tariff.feesCtPerKWh !== null && tariff.vatPct !== null;
}

/** (wholesale + fees) × (1 + VAT). Null until both fees and VAT are entered. */
export function getOwnPrice(
  wholesaleEurPerMWh: number,
  tariff: Tariff | undefined,
): OwnPrice | null {
  if (!isTariffComplete(tariff)) return null;

  const feesEurPerMWh = shiftDecimal(tariff.feesCtPerKWh, 1);
  const vatFactor = new BigNumber(tariff.vatPct).shiftedBy(-2).plus(1);
  return {
    wholesaleEurPerMWh,
    feesEurPerMWh,
    vatPct: tariff.vatPct,
    eurPerMWh: new BigNumber(wholesaleEurPerMWh).plus(feesEurPerMWh).times(vatFactor).toNumber(),
  };
}
