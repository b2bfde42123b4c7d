import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import type { FlowKind } from '../../../../domain/flows/Flow';
import { isFlowDayRunning, isOldFlowResponse } from '../../../../domain/flows/flowDay';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import type { QueryResult } from '../../../hooks/Query/useQuery';
import { ActionButton } from '../../atoms/Common/ActionButton';
import { DataStatus } from '../../molecules/Map/DataStatus';
import { useFormatter } from '../../../hooks/App/useFormatter';

interface Props {
  kind: FlowKind;
  chosenDate: string | null;
  query: QueryResult;
  onShowLatest(): void;
}

export function FlowStatus({ kind, chosenDate, query, onShowLatest }: Props): ReactElement {
  const { nowMs } = useDeviceTime();
  const { formatDate } = useFormatter();

  function getEmptyMessage(): string {
    if (chosenDate === null) {
      return kind === 'power'
        ? t`No electricity flows have been reported. Try again later.`
        : t`No gas flows have been reported. Try again later.`;
    }
    const date = formatDate(chosenDate);
    if (isOldFlowResponse(query.fetchedAtMs ?? nowMs, nowMs)) {
      return t`No flows for ${date} are saved on this phone. Connect to load them.`;
    }
    if (kind === 'power') return t`No electricity flows have been reported for ${date}.`;
    return isFlowDayRunning(kind, chosenDate, nowMs)
      ? t`Gas day ${date} is not reported yet. Operators publish a day once it has ended.`
      : t`No gas flows have been reported for ${date}.`;
  }

  return (
    <DataStatus
      loadingLabel={t`Loading flows`}
      subject={t({ message: 'flows', comment: 'Names what Retry loads' })}
      queries={[query]}
      emptyMessage={query.rows.length > 0 ? null : getEmptyMessage()}
      emptyAction={
        chosenDate !== null && (
          <ActionButton isPrimary title={t`Show latest day`} onPress={onShowLatest} />
        )
      }
    />
  );
}
