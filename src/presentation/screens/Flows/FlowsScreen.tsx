import { t } from '@lingui/core/macro';
import { useRef, useState, type ReactElement } from 'react';
import type { FlowKind } from '../../../domain/flows/Flow';
import { FlowLegend } from '../../components/molecules/Flows/FlowLegend';
import { MapFooter } from '../../components/molecules/Map/MapFooter';
import { BalanceRanking } from '../../components/organisms/Flows/BalanceRanking';
import { BalanceSheet, type BalancePeriod } from '../../components/organisms/Flows/BalanceSheet';
import { FlowControls } from '../../components/organisms/Flows/FlowControls';
import { FlowMap } from '../../components/organisms/Flows/FlowMap';
import { FlowStatus } from '../../components/organisms/Flows/FlowStatus';
import type { MapSheetHandle } from '../../components/organisms/Map/MapSheet';
import { ScreenCardList } from '../../components/organisms/Screen/ScreenCardList';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';
import { playSelectionHaptic } from '../../haptics';
import { useDeviceTime } from '../../hooks/App/useDeviceTime';
import { useFormatter } from '../../hooks/App/useFormatter';
import { useFlowDay } from '../../hooks/Flows/useFlowDay';
import { useMapMode } from '../../hooks/Map/useMapMode';
import { useLinkedArea } from '../../hooks/Navigation/useLinkedArea';
import { joinParts } from '../../i18n/joinParts';
import { formatSourceNames } from '../../presenters/Common/attribution';
import { getQualifierLabel } from '../../presenters/Common/qualifiers';
import { formatFlowPeriod } from '../../presenters/Flows/flowPeriods';

export function FlowsScreen(): ReactElement {
  const [kind, setKind] = useState<FlowKind>('power');
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const [period, setPeriod] = useState<BalancePeriod>('day');
  const [selectedArea, setSelectedArea] = useLinkedArea();
  const { query, day } = useFlowDay(kind, chosenDate);
  const mapSheetRef = useRef<MapSheetHandle>(null);
  const mode = useMapMode();
  const { nowMs } = useDeviceTime();
  const formatter = useFormatter();
  const { sourceIds } = query;

  function selectArea(area: string | null): void {
    if (area === null && mapSheetRef.current) return mapSheetRef.current.slideAway();
    if (area !== null) playSelectionHaptic();
    setSelectedArea(area);
  }

  function selectDate(date: string): void {
    setChosenDate(date);
    setPeriod('day');
  }

  function closeSheet(): void {
    setSelectedArea(null);
    setPeriod('day');
  }

  const status = (
    <FlowStatus
      kind={kind}
      chosenDate={chosenDate}
      query={query}
      onShowLatest={() => setChosenDate(null)}
    />
  );
  const isStatusInSheet = selectedArea !== null && day === null;

  return (
    <ScreenFrame
      title={t`Flows`}
      controls={
        <FlowControls
          kind={kind}
          date={chosenDate ?? day?.date ?? null}
          onKindChange={setKind}
          onDateChange={selectDate}
        />
      }
    >
      {mode.SceneMap ? (
        <FlowMap
          SceneMap={mode.SceneMap}
          kind={kind}
          day={day}
          selectedArea={selectedArea}
          onSelect={selectArea}
        >
          {!isStatusInSheet && status}
        </FlowMap>
      ) : (
        <ScreenCardList isSingleColumn>
          {!isStatusInSheet && status}
          {day && <BalanceRanking day={day} sourceIds={sourceIds} onSelect={selectArea} />}
        </ScreenCardList>
      )}
      <MapFooter
        mode={mode}
        legend={<FlowLegend kind={kind} />}
        caption={joinParts(
          day && formatFlowPeriod(day, nowMs, formatter),
          day?.isPartial && getQualifierLabel('partial'),
          formatSourceNames(sourceIds),
        )}
      />
      {selectedArea !== null && (
        <BalanceSheet
          ref={mapSheetRef}
          kind={kind}
          area={selectedArea}
          day={day}
          status={status}
          period={period}
          sourceIds={sourceIds}
          isOverMap={mode.SceneMap !== null}
          onPeriodChange={setPeriod}
          onClose={closeSheet}
        />
      )}
    </ScreenFrame>
  );
}
