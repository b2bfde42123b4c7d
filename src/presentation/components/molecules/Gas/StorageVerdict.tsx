import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SeasonalVerdict } from '../../../../domain/gas/seasonalVerdict';
import { useFormatter } from '../../../hooks/App/useFormatter';
import {
  formatOutsideRangeNote,
  formatSeasonalVerdict,
} from '../../../presenters/Gas/verdictLabels';
import { AppText } from '../../atoms/Common/AppText';
import { palette } from '../../theme/palette';

interface Props {
  verdict: SeasonalVerdict;
  gasDay: string;
}

export function StorageVerdict({ verdict, gasDay }: Props): ReactElement {
  const formatter = useFormatter();
  const rangeNote = formatOutsideRangeNote(verdict);
  return (
    <View accessible testID="storage-verdict">
      <AppText variant="heading">{formatSeasonalVerdict(verdict, gasDay, formatter)}</AppText>
      {rangeNote !== null && (
        <AppText variant="label" color={palette.textSoft}>
          {rangeNote}
        </AppText>
      )}
    </View>
  );
}
