import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { getCarbonIntensity } from '../../../../domain/generation/carbon';
import { isIncomplete, type GenerationInterval } from '../../../../domain/generation/generation';
import type { Country } from '../../../../domain/places/Country';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { joinParts } from '../../../i18n/joinParts';
import { getQualifierLabel } from '../../../presenters/Common/qualifiers';
import {
  describeCarbonIntensity,
  formatCarbonIntensity,
  formatOtherShareNote,
  getCarbonTitle,
} from '../../../presenters/Generation/carbonFigures';
import { AppText } from '../../atoms/Common/AppText';
import { palette } from '../../theme/palette';
import { ExplainedContent } from '../Sheet/ExplainedContent';

interface Props {
  country: Country;
  interval: GenerationInterval;
  sourceIds: readonly string[];
  style?: StyleProp<ViewStyle>;
}

export function CarbonLine({ country, interval, sourceIds, style }: Props): ReactElement | null {
  const formatter = useFormatter();
  const carbon = getCarbonIntensity(interval.mix, country.code);
  if (!carbon) return null;
  const intensity = formatCarbonIntensity(carbon.gPerKWh, formatter);
  const text = t({
    message: `About ${intensity}`,
    comment: 'An estimate, like "About 410 g CO₂/kWh"',
  });
  const note = joinParts(
    isIncomplete(interval) && getQualifierLabel('incomplete'),
    formatOtherShareNote(carbon, formatter),
  );
  return (
    <ExplainedContent
      subject={getCarbonTitle()}
      text={joinParts(text, note)}
      sourceIds={sourceIds}
      getFigure={() => describeCarbonIntensity(interval, country, formatter)}
      footer={note !== '' && <AppText variant="footnote">{note}</AppText>}
      style={style}
    >
      <AppText variant="label" color={palette.textSoft}>
        {text}
      </AppText>
    </ExplainedContent>
  );
}
