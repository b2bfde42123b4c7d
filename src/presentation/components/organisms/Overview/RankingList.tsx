import { useNavigation } from '@react-navigation/native';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Ranking } from '../../../../domain/rules/ranking';
import { useDisplayContext } from '../../../hooks/useDisplayContext';
import { usePins } from '../../../hooks/usePins';
import { useUserCountry } from '../../../hooks/useUserCountry';
import { AppText } from '../../atoms/Common/AppText';
import { getValueColumnWidth, listRankingItems } from '../../molecules/Overview/rankingItems';
import { RANKING_VALUE_FONT_SIZE, RankingRow } from '../../molecules/Overview/RankingRow';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';

interface Props {
  ranking: Ranking;
  /** The user's country, or the one that a link named. */
  countryCode: string;
  /** Receives the row of `countryCode`. */
  countryRowRef: Ref<View>;
}

export function RankingList({ ranking, countryCode, countryRowRef }: Props): ReactElement {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const ownCode = useUserCountry().country.code;
  const { pinnedCodes } = usePins();
  const items = listRankingItems(ranking, useDisplayContext());
  const valueWidth = getValueColumnWidth(items, RANKING_VALUE_FONT_SIZE);
  return (
    <View style={styles.stack}>
      {items.map((item, index) => {
        const { code } = item.country;
        return (
          <View key={code} ref={code === countryCode ? countryRowRef : null} style={styles.stack}>
            {index === ranking.rankedCount && (
              <AppText
                role="heading"
                variant="overline"
                color={palette.accent}
                style={styles.sectionTitle}
              >
                Not ranked
              </AppText>
            )}
            <RankingRow
              item={item}
              isOwn={code === ownCode}
              isPinned={pinnedCodes.includes(code)}
              isLinked={code === countryCode}
              valueWidth={valueWidth}
              fontScale={fontScale}
              onPress={() => navigation.navigate('CountryDetail', { country: code })}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  sectionTitle: { paddingTop: spacing.md, paddingHorizontal: spacing.xs },
});
