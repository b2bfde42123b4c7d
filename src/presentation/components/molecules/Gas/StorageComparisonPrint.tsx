import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import type { StorageComparison } from '../../../../domain/gas/storageComparison';
import { hasGasStorage } from '../../../../domain/places/areas';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { joinParts } from '../../../i18n/joinParts';
import { getAreaName } from '../../../i18n/placeNames';
import { getQualifierLabel } from '../../../presenters/Common/qualifiers';
import { formatFill } from '../../../presenters/Gas/gasLabels';
import { PrintBarList } from '../Print/PrintBarList';

interface Props {
  comparison: StorageComparison;
}

/** Old or missing figures are listed without a bar, since they cannot be compared. */
export function StorageComparisonPrint({ comparison: { gasDay, countries } }: Props): ReactElement {
  const formatter = useFormatter();
  const bars = countries
    .filter(({ country }) => hasGasStorage(country))
    .map((storage) => ({
      name: getAreaName(storage.country),
      value: storage.isComparable ? storage.fullPct : null,
      valueText: formatFill(storage.fullPct, formatter),
      detail: joinParts(
        storage.fullPct === null && t`Not reported`,
        storage.gasDay !== null &&
          storage.gasDay !== gasDay &&
          formatter.formatDate(storage.gasDay, 'shortDate'),
        storage.isEstimate && getQualifierLabel('estimate'),
      ),
    }));
  return <PrintBarList unit={t`% full`} bars={bars} />;
}
