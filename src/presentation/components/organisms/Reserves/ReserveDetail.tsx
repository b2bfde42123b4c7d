import { t } from '@lingui/core/macro';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Reserve } from '../../../../domain/reserves/Reserve';
import { getFacilityFill, isReserveDelayed } from '../../../../domain/reserves/reserves';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import type { LayerData } from '../../../hooks/Reserves/useReserves';
import { joinParts } from '../../../i18n/joinParts';
import { MISSING } from '../../../i18n/numberFormatter';
import { formatSourceNames } from '../../../presenters/Common/attribution';
import { getReserveDetails } from '../../../presenters/Reserves/reserveDetails';
import { AppText } from '../../atoms/Common/AppText';
import { DelayedTag } from '../../atoms/Common/DelayedTag';
import { MeterBar } from '../../atoms/Common/MeterBar';
import { QualifierTags } from '../../molecules/Common/QualifierTags';
import { FactGrid } from '../../molecules/Reserves/FactGrid';
import { layout } from '../../theme/layout';
import { mapPalette } from '../../theme/mapPalette';
import { palette } from '../../theme/palette';
import { ExplainButton } from '../Sheet/ExplainButton';

interface Props {
  reserve: Reserve;
  data: LayerData;
}

/** The body of the Facility Detail sheet, and of a country's oil, coal or LNG sheet. */
export function ReserveDetail({ reserve, data }: Props): ReactElement {
  const { nowMs } = useDeviceTime();
  const formatter = useFormatter();
  const { figures, facts, missingFactsNote, note } = getReserveDetails(reserve, formatter);
  const isSite = 'facility' in reserve;
  const sourceIds = isSite ? data.sourceIds : data.figureSourceIds;
  const sources = formatSourceNames(sourceIds);
  const fillPct = isSite ? getFacilityFill([reserve.facility]) : null;
  const fillColor = reserve.kind === 'lng_terminal' ? mapPalette.lng : mapPalette.gas;
  return (
    <>
      {figures.map(({ id, label, figure }) => (
        <Fragment key={id}>
          <View testID={`figure-${id}`} style={layout.row}>
            <View accessible style={[layout.fill, layout.tightStack]}>
              <AppText variant="footnote">{joinParts(label, figure?.period)}</AppText>
              <AppText variant="heading">{figure?.headline ?? MISSING}</AppText>
              <QualifierTags qualifiers={figure?.qualifiers ?? []} />
            </View>
            {figure && (
              <ExplainButton
                subject={figure.title}
                getFigure={() => figure}
                sourceIds={data.figureSourceIds}
              />
            )}
          </View>
          {id === 'level' && fillPct !== null && (
            <MeterBar fraction={fillPct / 100} height={8} color={fillColor} />
          )}
        </Fragment>
      ))}
      {isReserveDelayed(reserve, nowMs) && <DelayedTag />}
      {note !== null && (
        <AppText variant="label" color={palette.textSoft}>
          {note}
        </AppText>
      )}
      {isSite && <FactGrid facts={facts} missingFactsNote={missingFactsNote} />}
      <AppText variant="footnote">
        {joinParts(
          isSite && t`Position is approximate`,
          sourceIds.length > 0 && t`Source: ${sources}`,
        )}
      </AppText>
    </>
  );
}
