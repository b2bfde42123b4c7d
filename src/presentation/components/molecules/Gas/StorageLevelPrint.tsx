import type { ReactElement } from 'react';
import type { StorageSummary } from '../../../../domain/gas/storageSummary';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { joinParts } from '../../../i18n/joinParts';
import { MISSING } from '../../../i18n/numberFormatter';
import { listStorageSummaryRows } from '../../../presenters/Gas/storageSummaryRows';
import {
  formatOutsideRangeNote,
  formatSeasonalVerdict,
} from '../../../presenters/Gas/verdictLabels';
import { AppText } from '../../atoms/Common/AppText';
import { STORAGE_SOURCE_IDS } from '../../organisms/Gas/gasFooter';
import { layout } from '../../theme/layout';
import { StatRow } from '../Chart/StatRow';
import { FillGauge } from './FillGauge';

interface Props {
  summary: StorageSummary;
  /** Those of the gas response, which include the source of consumption. */
  sourceIds: readonly string[];
}

export function StorageLevelPrint({ summary, sourceIds }: Props): ReactElement {
  const formatter = useFormatter();
  const { fill, verdict } = summary;
  const consumptionSourceIds = sourceIds.filter((id) => !STORAGE_SOURCE_IDS.includes(id));
  const stats = listStorageSummaryRows(summary, consumptionSourceIds, formatter)
    .filter(({ value }) => value !== MISSING)
    .map(({ label, value, note }) => ({ label, value, detail: note }));
  return (
    <>
      <FillGauge fullPct={fill.fullPct} />
      {verdict && (
        <AppText variant="bodyStrong" style={layout.centeredText}>
          {joinParts(
            formatSeasonalVerdict(verdict, fill.gasDay, formatter),
            formatOutsideRangeNote(verdict),
          )}
        </AppText>
      )}
      <StatRow stats={stats} />
    </>
  );
}
