import { t } from '@lingui/core/macro';
import { useRoute, type RouteProp } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { ReserveLayer } from '../../../domain/reserves/Reserve';
import { ChipBar, estimateChipBarWidth } from '../../components/molecules/Common/ChipBar';
import { SegmentedControl } from '../../components/molecules/Common/SegmentedControl';
import { DataStatus } from '../../components/molecules/Map/DataStatus';
import { MapFooter } from '../../components/molecules/Map/MapFooter';
import { ReserveLegend } from '../../components/molecules/Reserves/ReserveLegend';
import type { MapSheetHandle } from '../../components/organisms/Map/MapSheet';
import { ReserveList } from '../../components/organisms/Reserves/ReserveList';
import { ReserveMap } from '../../components/organisms/Reserves/ReserveMap';
import { ReserveSheet } from '../../components/organisms/Reserves/ReserveSheet';
import { ScreenCardList } from '../../components/organisms/Screen/ScreenCardList';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';
import { useFormatter } from '../../hooks/App/useFormatter';
import { useMapMode } from '../../hooks/Map/useMapMode';
import { useLinkedArea } from '../../hooks/Navigation/useLinkedArea';
import { useReserves } from '../../hooks/Reserves/useReserves';
import { useReserveSelection } from '../../hooks/Reserves/useReserveSelection';
import { joinParts } from '../../i18n/joinParts';
import { getAreaName } from '../../i18n/placeNames';
import { translate } from '../../i18n/translate';
import type { StackRoutes } from '../../navigation/routes';
import { formatSourceNames } from '../../presenters/Common/attribution';
import { LAYER_MESSAGES } from '../../presenters/Reserves/layerMessages';
import { formatReservePeriod } from '../../presenters/Reserves/reserveSummary';

const LAYERS: ReserveLayer[] = ['gas', 'oil', 'coal', 'lng'];

export function ReservesScreen(): ReactElement {
  const { params } = useRoute<RouteProp<StackRoutes, 'Reserves'>>();
  const [layer, setLayer] = useState(params?.layer ?? 'gas');
  const [linkedArea] = useLinkedArea();
  const data = useReserves(layer);
  const selection = useReserveSelection(data.reserves);
  const mapSheetRef = useRef<MapSheetHandle>(null);
  const mode = useMapMode();
  const formatter = useFormatter();
  const messages = LAYER_MESSAGES[layer];
  const { width, fontScale } = useWindowDimensions();
  const fitsChipBar = (key: 'title' | 'shortTitle'): boolean => {
    const titles = LAYERS.map((value) => translate(LAYER_MESSAGES[value][key]));
    return estimateChipBarWidth(titles, fontScale) <= width;
  };
  // The last layer must stay in view: titles shorten first, and then chips become segments.
  const titleKey = fitsChipBar('title') ? 'title' : 'shortTitle';
  const LayerControl = fitsChipBar(titleKey) ? ChipBar : SegmentedControl;
  const options = LAYERS.map((value) => ({
    value,
    title: translate(LAYER_MESSAGES[value][titleKey]),
    label: translate(LAYER_MESSAGES[value].title),
  }));
  const hasReserves = data.reserves.length > 0;

  function selectLayer(selectedLayer: ReserveLayer): void {
    selection.selectMembers([]);
    setLayer(selectedLayer);
  }

  const status = (
    <DataStatus
      loadingLabel={translate(messages.loading)}
      subject={translate(messages.subject)}
      queries={data.queries}
      emptyMessage={hasReserves ? null : translate(messages.empty)}
    />
  );

  return (
    <ScreenFrame
      title={t`Reserves`}
      controls={
        <LayerControl label={t`Layer`} options={options} value={layer} onChange={selectLayer} />
      }
    >
      {/* The keys start the map or the list afresh when a link names another country. */}
      {mode.SceneMap ? (
        <ReserveMap
          key={linkedArea}
          SceneMap={mode.SceneMap}
          label={translate(messages.map)}
          data={data}
          selection={selection}
          initialArea={linkedArea}
          onDismiss={() => mapSheetRef.current?.slideAway()}
        >
          {status}
        </ReserveMap>
      ) : (
        <ScreenCardList isSingleColumn key={linkedArea}>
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
        caption={joinParts(
          formatReservePeriod(data.reserves, formatter),
          formatSourceNames(data.sourceIds),
        )}
      />
      <ReserveSheet
        ref={mapSheetRef}
        layer={layer}
        selection={selection}
        data={data}
        isOverMap={mode.SceneMap !== null}
      />
    </ScreenFrame>
  );
}
