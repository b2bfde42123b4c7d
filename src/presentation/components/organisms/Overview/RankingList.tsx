import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, type ReactElement, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Ranking } from '../../../../domain/ranking/ranking';
import { useDisplayContext } from '../../../hooks/App/useDisplayContext';
import { usePins } from '../../../hooks/Preferences/usePins';
import { useUserCountry } from '../../../hooks/Preferences/useUserCountry';
import { AppText } from '../../atoms/Common/AppText';
import { getValueColumnWidth, listRankingItems } from '../../molecules/Overview/rankingItems';
import {
  RANKING_ROW_HEIGHT,
  RANKING_VALUE_FONT_SIZE,
  RankingRow,
} from '../../molecules/Overview/RankingRow';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';

interface Props {
  ranking: Ranking;
  /** The user's country, or the one that a link named. */
  countryCode: string;
  /** Receives the row of `countryCode`. */
  countryRowRef: Ref<View>;
}

/** The header, the controls and the tab bar. */
const HEIGHT_AROUND_LIST = 300;

export function RankingList({ ranking, countryCode, countryRowRef }: Props): ReactElement {
  const navigation = useNavigation();
  const { fontScale, height } = useWindowDimensions();
  const ownCode = useUserCountry().country.code;
  const { pinnedCodes } = usePins();
  const items = listRankingItems(ranking, useDisplayContext());
  const valueWidth = getValueColumnWidth(items, RANKING_VALUE_FONT_SIZE);
  // A new metric starts at the top, so the rows on screen are drawn first and the rest afterwards.
  const isMetricDrawn = useDeferredValue<string>(ranking.metric, '') === ranking.metric;
  const drawnRowCount = isMetricDrawn
    ? items.length
    : (height - HEIGHT_AROUND_LIST) / RANKING_ROW_HEIGHT;
  return (
    <View style={styles.stack}>
      {items.map((item, index) => {
        const { code } = item.country;
        // Keyed by index, because updating every row is faster than moving them all.
        return (
          <View key={index} ref={code === countryCode ? countryRowRef : null} style={styles.stack}>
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
            {index < drawnRowCount ? (
              <RankingRow
                item={item}
                isOwn={code === ownCode}
                isPinned={pinnedCodes.includes(code)}
                isLinked={code === countryCode}
                valueWidth={valueWidth}
                fontScale={fontScale}
                onPress={() => navigation.navigate('CountryDetail', { country: code })}
              />
            ) : (
              <View style={styles.placeholder} />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  placeholder: { height: RANKING_ROW_HEIGHT },
  sectionTitle: { paddingTop: spacing.md, paddingHorizontal: spacing.xs },
});
