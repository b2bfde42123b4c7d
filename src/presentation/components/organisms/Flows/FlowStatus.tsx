import type { ReactElement } from 'react';
import type { FlowKind } from '../../../../domain/flows/Flow';
import { FLOW_KIND_NAMES } from '../../../presenters/Flows/flowFigures';
import { formatDate } from '../../../../domain/format/times';
import { isFlowDayRunning } from '../../../../domain/flows/flowDay';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import type { QueryResult } from '../../../hooks/Query/useQuery';
import { ActionButton } from '../../atoms/Common/ActionButton';
import { DataStatus } from '../../molecules/Map/DataStatus';

interface Props {
  kind: FlowKind;
  chosenDate: string | null;
  query: QueryResult;
  onShowLatest(): void;
}

function getEmptyMessage(kind: FlowKind, date: string | null, nowMs: number): string {
  const noFlows = `No ${FLOW_KIND_NAMES[kind]} flows have been reported`;
  if (date === null) return `${noFlows}. Try again later.`;
  return kind === 'gas' && isFlowDayRunning(kind, date, nowMs)
    ? `Gas day ${formatDate(date)} is not reported yet. Operators publish a day once it has ended.`
    : `${noFlows} for ${formatDate(date)}.`;
}

export function FlowStatus({ kind, chosenDate, query, onShowLatest }: Props): ReactElement {
  const { nowMs } = useDeviceTime();
  return (
    <DataStatus
      subject="flows"
      queries={[query]}
      emptyMessage={query.rows.length > 0 ? null : getEmptyMessage(kind, chosenDate, nowMs)}
      emptyAction={
        chosenDate !== null && (
          <ActionButton isPrimary title="Show latest day" onPress={onShowLatest} />
        )
      }
    />
  );
}
