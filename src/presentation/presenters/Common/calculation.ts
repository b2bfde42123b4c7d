import { roundDecimal } from '../../../domain/shared/decimal';
import { removeBinaryError } from '../../../domain/shared/precision';
import type { NumberFormatter } from '../../i18n/numberFormatter';

const EXTRA_DECIMAL_COUNTS = [0, 1, 2, 3];

/** One step of an explanation. */
interface Calculation {
  operands: readonly [number, number];
  /** The decimals with which the rest of the app shows this operand. */
  countDecimals(operand: number): number;
  formatExpression(first: string, second: string): string;
  compute(first: number, second: number): number;
  /** The value that the card shows. */
  result: number;
  formatResult(value: number): string;
}

export function computePercent(part: number, total: number): number {
  return (100 * part) / total;
}

/**
 * "17.63 ÷ 95.5 = 18.5%". The operands get as many more decimals as a reader needs to arrive at the
 * result, which 17.6 would not give. Where none do, as with a source's own rounding, the sign is "≈".
 */
export function explainCalculation(
  calculation: Calculation,
  { formatNumber }: NumberFormatter,
): string {
  const { operands, countDecimals, formatExpression, compute, formatResult } = calculation;
  const resultText = formatResult(calculation.result);
  const formatOperand = (operand: number): string => formatNumber(operand, countDecimals(operand));

  function roundOperand(operand: number, extraDecimals: number): { value: number; text: string } {
    const usualDecimals = countDecimals(operand);
    const decimals = usualDecimals + extraDecimals;
    const value = roundDecimal(operand, decimals);
    const isUnchanged = value === roundDecimal(operand, usualDecimals);
    return { value, text: isUnchanged ? formatOperand(operand) : formatNumber(value, decimals) };
  }

  for (const extraDecimals of EXTRA_DECIMAL_COUNTS) {
    const first = roundOperand(operands[0], extraDecimals);
    const second = roundOperand(operands[1], extraDecimals);
    if (formatResult(removeBinaryError(compute(first.value, second.value))) === resultText) {
      return `${formatExpression(first.text, second.text)} = ${resultText}`;
    }
  }
  return `${formatExpression(formatOperand(operands[0]), formatOperand(operands[1]))} ≈ ${resultText}`;
}
