import BigNumber from 'bignumber.js';
import { z } from 'zod';
import type { Tariff } from '../preferences/Preferences';
import { shiftDecimal } from '../shared/decimal';

export const TARIFF_DECIMALS = 2;

/** The limit of both fields: 100 ct/kWh of fees, and 100% of VAT. */
const MAX_TARIFF_VALUE = 100;

/** Typed text as a number with a decimal point or comma. Empty text is null: not entered. */
export const tariffInputSchema = z
  .string()
  .trim()
  .refine((text) => !/^[1-9]\d{0,2}[.,]\d{3}$/.test(text), {
    error: 'That could mean thousands or decimals. Use at most two decimals.',
  })
  .regex(
    /^(\d+[.,]?\d*|[.,]\d+)?$/,
    `Enter a number from 0 to ${MAX_TARIFF_VALUE}, such as 17.2 or 17,2.`,
  )
  .refine((text) => !/[.,]\d{3}/.test(text), { error: 'Use at most two decimals.' })
  .transform((text) => (text === '' ? null : Number(text.replace(',', '.'))))
  .pipe(
    z
      .number({ error: `Enter a number from 0 to ${MAX_TARIFF_VALUE}.` })
      .max(MAX_TARIFF_VALUE, `Enter a number from 0 to ${MAX_TARIFF_VALUE}.`)
      .nullable(),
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
