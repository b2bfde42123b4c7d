import { useState, type ReactElement } from 'react';
import type { ReserveLayer } from '../../../domain/reserves/Reserve';
import { formatSourceNames } from '../../presenters/Common/attribution';
import { formatReservePeriod } from '../../presenters/Reserves/reserveSummary';
import { joinParts } from '../../i18n/joinParts';
import { getAreaName } from '../../../domain/places/areas';
import { ChipBar } from '../../components/molecules/Common/ChipBar';
import type { ChoiceOption } from '../../components/molecules/Common/SegmentedControl';
import { DataStatus } from '../../components/molecules/Map/DataStatus';
import { MapFooter } from '../../components/molecules/Map/MapFooter';
import { ReserveLegend } from '../../components/molecules/Reserves/ReserveLegend';
import { ReserveList } from '../../components/organisms/Reserves/ReserveList';
import { ReserveMap } from '../../components/organisms/Reserves/ReserveMap';
import { ReserveSheet } from '../../components/organisms/Reserves/ReserveSheet';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';
import { ScreenCardList } from '../../components/organisms/Screen/ScreenCardList';
import { useLinkedArea } from '../../hooks/Navigation/useLinkedArea';
import { useMapMode } from '../../hooks/Map/useMapMode';
import { useReserves } from '../../hooks/Reserves/useReserves';
import { useReserveSelection } from '../../hooks/Reserves/useReserveSelection';

const LAYER_OPTIONS: ChoiceOption<ReserveLayer>[] = [
  { value: 'gas', title: 'Gas storage' },
  { value: 'oil', title: 'Oil terminals' },
  { value: 'coal', title: 'Coal' },
];

const LAYER_SUBJECTS: Record<ReserveLayer, string> = {
  gas: 'gas storage sites',
  oil: 'oil terminals and stocks',
  coal: 'coal stocks',
};

export function ReservesScreen(): ReactElement {
  const [layer, setLayer] = useState<ReserveLayer>('gas');
  const [linkedArea] = useLinkedArea();
  const data = useReserves(layer);
  const selection = useReserveSelection(data.reserves);
  const mode = useMapMode();
  const subject = LAYER_SUBJECTS[layer];
  const hasReserves = data.reserves.length > 0;

  function selectLayer(selectedLayer: ReserveLayer): void {
    selection.selectMembers([]);
    setLayer(selectedLayer);
  }

  const status = (
    <DataStatus
      subject={subject}
      queries={data.queries}
      emptyMessage={hasReserves ? null : `No ${subject} have been reported. Try again later.`}
    />
  );

  return (
    <ScreenFrame
      title="Reserves"
      controls={
        <ChipBar label="Layer" options={LAYER_OPTIONS} value={layer} onChange={selectLayer} />
      }
    >
      {/* The keys start the map or the list afresh when a link names another country. */}
      {mode.SceneMap ? (
        <ReserveMap
          key={linkedArea}
          SceneMap={mode.SceneMap}
          label={`Map of ${subject} in Europe.`}
          reserves={data.reserves}
          selection={selection}
          initialArea={linkedArea}
        >
          {status}
        </ReserveMap>
      ) : (
        <ScreenCardList key={linkedArea}>
          {status}
          {hasReserves && (
            <ReserveList
              key={layer}
              layer={layer}
              data={data}
              initialSearch={linkedArea === null ? '' : getAreaName(linkedArea)}
              onSelect={(id) => selection.selectMembers([id])}
            />
          )}
        </ScreenCardList>
      )}
      <MapFooter
        mode={mode}
        legend={<ReserveLegend layer={layer} />}
        caption={joinParts(formatReservePeriod(data.reserves), formatSourceNames(data.sourceIds))}
      />
      <ReserveSheet selection={selection} data={data} isOverMap={mode.SceneMap !== null} />
    </ScreenFrame>
  );
}
