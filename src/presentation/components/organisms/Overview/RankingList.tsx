import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type FlatList } from 'react-native';
import type { Preferences } from '../../../../domain/preferences/Preferences';
import type { Ranking } from '../../../../domain/ranking/ranking';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { usePins } from '../../../hooks/Preferences/usePins';
import { useUserCountry } from '../../../hooks/Preferences/useUserCountry';
import { useScrollToItem } from '../../../hooks/Ranking/useScrollToItem';
import { getAreaName } from '../../../i18n/placeNames';
import { AppText } from '../../atoms/Common/AppText';
import { getValueColumnWidth, listRankingItems } from '../../molecules/Overview/rankingItems';
import { RankingMap } from '../../molecules/Overview/RankingMap';
import { RANKING_VALUE_FONT_SIZE, RankingRow } from '../../molecules/Overview/RankingRow';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { estimateMinContentWidth } from '../../theme/textWidth';
import { textStyles } from '../../theme/typography';
import { ScreenCardList } from '../Screen/ScreenCardList';
import { RankingShortcuts } from './RankingShortcuts';

interface Props {
  ranking: Ranking;
  /** The user's country, or the one that a link named. */
  countryCode: string;
  /** Null while there is nothing to rank. */
  view: Preferences['overviewView'] | null;
  /** Scrolls above the rows. */
  children: ReactNode;
}

const HEADER_ITEM_COUNT = 1;
const FIRST_SCREENFUL_ROW_COUNT = 9;

/** The Overview's scrolling content: `children`, and then the rows or the map. */
export function RankingList({ ranking, countryCode, view, children }: Props): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { nowMs } = useDeviceTime();
  const { fontScale } = useWindowDimensions();
  const ownCode = useUserCountry().country.code;
  const { pinnedCodes } = usePins();
  const listRef = useRef<FlatList>(null);
  const { scrollToItem, retryScroll } = useScrollToItem(listRef);
  const items = view === 'list' ? listRankingItems(ranking, nowMs, formatter) : [];
  const names = items.map(({ country }) => getAreaName(country.code));
  const nameWidth = estimateMinContentWidth(names, textStyles.bodyStrong);
  const valueWidth = getValueColumnWidth(items, RANKING_VALUE_FONT_SIZE);

  function scrollToCountry(): void {
    const rowIndex = items.findIndex(({ country }) => country.code === countryCode);
    if (rowIndex !== -1) scrollToItem(HEADER_ITEM_COUNT + rowIndex);
  }

  function openCountry(country: string): void {
    navigation.navigate('CountryDetail', { country });
  }

  const scrollToLinkedCountry = useEffectEvent(scrollToCountry);
  useEffect(() => {
    if (view === 'list' && countryCode !== ownCode) scrollToLinkedCountry();
  }, [view, countryCode, ownCode]);

  return (
    <ScreenCardList
      isSingleColumn
      ref={listRef}
      gap={spacing.sm}
      initialNumToRender={HEADER_ITEM_COUNT + FIRST_SCREENFUL_ROW_COUNT}
      onScrollToIndexFailed={retryScroll}
    >
      <View style={styles.header}>
        <View style={styles.headerContent}>{children}</View>
        {view !== null && (
          <RankingShortcuts
            ranking={ranking}
            countryCode={countryCode}
            onShowCountry={view === 'list' ? scrollToCountry : undefined}
          />
        )}
      </View>
      {view === 'map' && (
        <RankingMap ranking={ranking} outlinedCode={countryCode} onCountryPress={openCountry} />
      )}
      {items.map((item, index) => {
        const { code } = item.country;
        // Keyed by index, because updating every row is faster than moving them all.
        return (
          <View key={index}>
            {index === ranking.rankedCount && (
              <AppText
                role="heading"
                variant="overline"
                color={palette.accent}
                style={styles.sectionTitle}
              >
                {t`Not ranked`}
              </AppText>
            )}
            <RankingRow
              item={item}
              isOwn={code === ownCode}
              isPinned={pinnedCodes.includes(code)}
              isLinked={code === countryCode}
              nameWidth={nameWidth}
              valueWidth={valueWidth}
              fontScale={fontScale}
              onPress={() => openCountry(code)}
            />
          </View>
        );
      })}
    </ScreenCardList>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: -spacing.sm },
  headerContent: { gap: spacing.sm },
  sectionTitle: {
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
