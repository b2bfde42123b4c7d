import { t } from '@lingui/core/macro';
import { MAX_TARIFF_VALUE, type TariffInputError } from '../../../domain/planning/tariff';
import type { Formatter } from '../../i18n/Formatter';

export function formatTariffError(error: TariffInputError, formatter: Formatter): string {
  const max = formatter.formatNumber(MAX_TARIFF_VALUE);
  switch (error) {
    case 'ambiguous':
      return t`That could mean thousands or decimals. Use at most two decimals.`;
    case 'not-a-number':
      return t`Enter a number from 0 to ${max}, such as 17.2 or 17,2.`;
    case 'too-precise':
      return t`Use at most two decimals.`;
    case 'out-of-range':
      return t`Enter a number from 0 to ${max}.`;
  }
}
