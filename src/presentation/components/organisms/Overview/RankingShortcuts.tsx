import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findEntry, type Ranking } from '../../../../domain/ranking/ranking';
import { usePins } from '../../../hooks/Preferences/usePins';
import { getAreaName } from '../../../i18n/placeNames';
import { formatOrdinal } from '../../../presenters/Ranking/rankingLabels';
import { AppText } from '../../atoms/Common/AppText';
import { TextButton } from '../../atoms/Common/TextButton';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';

interface Props {
  ranking: Ranking;
  countryCode: string;
  /** Absent where there is no row to jump to. */
  onShowCountry?(): void;
}

/** Says where a country stands and jumps to its row, and leads to Compare. */
export function RankingShortcuts({ ranking, countryCode, onShowCountry }: Props): ReactElement {
  const navigation = useNavigation();
  const { pinnedCodes } = usePins();
  const entry = findEntry(ranking, countryCode);
  const area = getAreaName(countryCode);
  const standing = entry?.rank ? `${area}: ${formatOrdinal(entry.rank)}` : t`${area}: unranked`;
  return (
    <View style={[layout.spreadRow, styles.shortcuts]}>
      {entry && onShowCountry ? (
        <TextButton
          title={standing}
          label={t({
            message: `${standing}. Show in the list`,
            comment: 'For screen readers. The placeholder is such as "Germany: 9th"',
          })}
          icon="arrow-down"
          color={palette.textHighlight}
          onPress={onShowCountry}
        />
      ) : (
        <AppText variant="footnote">
          {entry?.country.isEU ? standing : t`${area}: not in the EU`}
        </AppText>
      )}
      <TextButton
        title={
          pinnedCodes.length > 0
            ? t({ message: `Compare pins`, comment: 'Button: compare the pinned countries' })
            : t({ message: `Pin and compare`, comment: 'Button: pin countries and compare them' })
        }
        icon="chevron-forward"
        onPress={() => navigation.navigate('Compare')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: { paddingHorizontal: spacing.xs },
});
