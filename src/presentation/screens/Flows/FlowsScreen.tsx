import { t } from '@lingui/core/macro';
import { useRef, useState, type ReactElement } from 'react';
import type { FlowKind } from '../../../domain/flows/Flow';
import { formatSourceNames } from '../../presenters/Common/attribution';
import { formatFlowPeriod } from '../../presenters/Flows/flowPeriods';
import { joinParts } from '../../i18n/joinParts';
import { FlowLegend } from '../../components/molecules/Flows/FlowLegend';
import { MapFooter } from '../../components/molecules/Map/MapFooter';
import { BalanceRanking } from '../../components/organisms/Flows/BalanceRanking';
import { BalanceSheet } from '../../components/organisms/Flows/BalanceSheet';
import { FlowControls } from '../../components/organisms/Flows/FlowControls';
import { FlowMap } from '../../components/organisms/Flows/FlowMap';
import { FlowStatus } from '../../components/organisms/Flows/FlowStatus';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';
import { ScreenCardList } from '../../components/organisms/Screen/ScreenCardList';
import { playSelectionHaptic } from '../../haptics';
import { useDeviceTime } from '../../hooks/App/useDeviceTime';
import { useFlowDay } from '../../hooks/Flows/useFlowDay';
import { useLinkedArea } from '../../hooks/Navigation/useLinkedArea';
import { useMapMode } from '../../hooks/Map/useMapMode';
import { useFormatter } from '../../hooks/App/useFormatter';
import { getQualifierLabel } from '../../presenters/Common/qualifiers';
import type { MapSheetHandle } from '../../components/organisms/Map/MapSheet';

export function FlowsScreen(): ReactElement {
  const [kind, setKind] = useState<FlowKind>('power');
  const [chosenDate, setChosenDate] = useState<string | null>(null);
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

  const status = (
    <FlowStatus
      kind={kind}
      chosenDate={chosenDate}
      query={query}
      onShowLatest={() => setChosenDate(null)}
    />
  );

  return (
    <ScreenFrame
      title={t`Flows`}
      controls={
        <FlowControls
          kind={kind}
          date={chosenDate ?? day?.date ?? null}
          onKindChange={setKind}
          onDateChange={setChosenDate}
        />
      }
    >
      {mode.SceneMap ? (
        <FlowMap
          SceneMap={mode.SceneMap}
          kind={kind}
          flows={query.rows}
          selectedArea={selectedArea}
          onSelect={selectArea}
        >
          {status}
        </FlowMap>
      ) : (
        <ScreenCardList>
          {status}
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
      {selectedArea !== null && (day !== null || query.isLoading) && (
        <BalanceSheet
          ref={mapSheetRef}
          area={selectedArea}
          day={day}
          sourceIds={sourceIds}
          isOverMap={mode.SceneMap !== null}
          onClose={() => setSelectedArea(null)}
        />
      )}
    </ScreenFrame>
  );
}
