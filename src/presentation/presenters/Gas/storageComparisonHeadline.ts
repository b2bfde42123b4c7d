import { t } from '@lingui/core/macro';
import { greatest, least } from 'd3-array';
import type { CountryStorage, StorageComparison } from '../../../domain/gas/storageComparison';
import { formatRange } from '../../i18n/dateFormatter';
import type { Formatter } from '../../i18n/Formatter';
import { joinParts } from '../../i18n/joinParts';
import { getAreaName } from '../../i18n/placeNames';
import type { Figure } from '../Common/Figure';
import { formatFill } from './gasLabels';

/** The range from the emptiest to the fullest comparable country. Null with fewer than two. */
export function describeStorageRange(
  { gasDay, countries }: StorageComparison,
  formatter: Formatter,
): Pick<Figure, 'headline' | 'statement' | 'qualifiers'> | null {
  const comparable = countries.filter(({ isComparable }) => isComparable);
  const emptiest = least(comparable, ({ fullPct }) => fullPct);
  const fullest = greatest(comparable, ({ fullPct }) => fullPct);
  if (!emptiest || !fullest || emptiest === fullest) return null;

  const formatArea = (storage: CountryStorage): string =>
    joinParts(
      getAreaName(storage.country),
      storage.gasDay !== gasDay && formatter.formatDate(storage.gasDay!, 'shortDate'),
    );
  const [lowArea, highArea] = [formatArea(emptiest), formatArea(fullest)];
  const lowFill = formatFill(emptiest.fullPct, formatter);
  const highFill = formatFill(fullest.fullPct, formatter);
  return {
    headline: formatRange(lowFill, highFill),
    statement: t`Gas storage ranged from ${lowFill} full (${lowArea}) to ${highFill} (${highArea})`,
    qualifiers: emptiest.isEstimate || fullest.isEstimate ? ['estimate'] : [],
  };
}
