import { t } from '@lingui/core/macro';
import type { FlowTotals } from '../../../domain/flows/flowTotals';
import type { Formatter } from '../../i18n/Formatter';
import { appendUnit } from '../../i18n/numberFormatter';
import { getAreaName } from '../../i18n/placeNames';
import { explainCalculation } from '../Common/calculation';

interface Balance extends FlowTotals {
  borders: readonly (FlowTotals & { neighbour: string })[];
}

interface Measure {
  unit: string;
  countDecimals(value: number | null): number;
}

/** The arithmetic of a daily or monthly balance. `balance.net` must not be null. */
export function listBalanceSteps(
  balance: Balance,
  { unit, countDecimals }: Measure,
  formatter: Formatter,
): string[] {
  const formatValue = (value: number | null): string =>
    formatter.formatNumber(value, countDecimals(value));

  function explainSum(direction: 'imports' | 'exports'): string {
    const total = appendUnit(formatValue(balance[direction]), unit);
    const terms = balance.borders
      .filter((border) => border[direction] !== null && border[direction] !== 0)
      .map((border) => `${getAreaName(border.neighbour)} ${formatValue(border[direction])}`);
    const calculation = terms.length > 0 ? `${terms.join(' + ')} = ${total}` : total;
    return direction === 'imports' ? t`Imports: ${calculation}` : t`Exports: ${calculation}`;
  }

  const calculation = explainCalculation(
    {
      operands: [balance.imports!, balance.exports!],
      countDecimals,
      formatExpression: (imported, exported) => `${imported} − ${exported}`,
      compute: (imported, exported) => imported - exported,
      result: balance.net!,
      formatResult: (net) => appendUnit(formatter.formatSigned(net, countDecimals(net)), unit),
    },
    formatter,
  );
  return [
    explainSum('imports'),
    explainSum('exports'),
    t({ message: `Net: ${calculation}`, comment: 'Imports minus exports' }),
    t`Each sum is worked out before rounding.`,
  ];
}
