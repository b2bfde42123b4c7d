import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatOrdinal } from '../../../presenters/Ranking/rankingLabels';
import { getAreaName } from '../../../../domain/places/areas';
import { findEntry, type Ranking } from '../../../../domain/ranking/ranking';
import { usePins } from '../../../hooks/Preferences/usePins';
import { AppText } from '../../atoms/Common/AppText';
import { TextButton } from '../../atoms/Common/TextButton';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';

interface Props {
  ranking: Ranking;
  countryCode: string;
  onShowCountry(): void;
}

/** Says where a country stands and jumps to its row, and leads to Compare. */
export function RankingShortcuts({ ranking, countryCode, onShowCountry }: Props): ReactElement {
  const navigation = useNavigation();
  const { pinnedCodes } = usePins();
  const entry = findEntry(ranking, countryCode);
  const name = getAreaName(countryCode);
  const standing = `${name}: ${entry?.rank ? formatOrdinal(entry.rank) : 'unranked'}`;
  return (
    <View style={[layout.spreadRow, styles.shortcuts]}>
      {entry ? (
        <TextButton
          title={standing}
          label={`${standing}. Show in the list`}
          icon="arrow-down"
          color={palette.textHighlight}
          onPress={onShowCountry}
        />
      ) : (
        <AppText variant="footnote">{name} is not in the EU</AppText>
      )}
      <TextButton
        title={pinnedCodes.length > 0 ? 'Compare pins' : 'Pin and compare'}
        icon="chevron-forward"
        onPress={() => navigation.navigate('Compare')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: { paddingHorizontal: spacing.xs },
});
