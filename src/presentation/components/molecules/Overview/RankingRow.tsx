import { t } from '@lingui/core/macro';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinParts } from '../../../i18n/joinParts';
import { getAreaName } from '../../../i18n/placeNames';
import { formatOrdinal } from '../../../presenters/Ranking/rankingLabels';
import { AppText } from '../../atoms/Common/AppText';
import { Flag } from '../../atoms/Common/Flag';
import { Icon } from '../../atoms/Common/Icon';
import { MeterBar } from '../../atoms/Common/MeterBar';
import { Touchable } from '../../atoms/Common/Touchable';
import { radii, spacing } from '../../theme/metrics';
import { cardSurfaces, palette } from '../../theme/palette';
import { estimateMinContentWidth, estimateTextWidth } from '../../theme/textWidth';
import { fontFamilies, textStyles } from '../../theme/typography';
import type { RankingItem } from './rankingItems';

interface Props {
  item: RankingItem;
  isOwn: boolean;
  isPinned: boolean;
  /** Outlines the country that a link named. */
  isLinked: boolean;
  /** Both widths are the same in all rows, so that bars compare. `fontScale` scales them. */
  nameWidth: number;
  valueWidth: number;
  fontScale: number;
  onPress(): void;
}

export const RANKING_ROW_HEIGHT = 54;
export const RANKING_VALUE_FONT_SIZE = 17;

const RANK_WIDTH = 17;
/** The value moves to a line of its own when the name cannot have this width. */
const MIN_NAME_WIDTH = 90;
/** A value in words, such as "over a year", wraps at this width. */
const MAX_VALUE_WIDTH = 84;
const VALUE_TEXT_STYLE = { fontFamily: fontFamilies.bold, fontSize: RANKING_VALUE_FONT_SIZE };

export function RankingRow(props: Props): ReactElement {
  const { item, isOwn, isPinned, isLinked, nameWidth, valueWidth, fontScale, onPress } = props;
  const { country, rank, value, valueText, unit, notes } = item;
  const note = joinParts(isOwn && t`Your country`, ...notes);
  const noteColor = isOwn ? palette.textSoft : palette.textMuted;
  const unitWidth = estimateTextWidth(unit ?? '', textStyles.footnote);
  const minAmountWidth = Math.max(
    unitWidth,
    estimateMinContentWidth([valueText], VALUE_TEXT_STYLE),
  );
  const amountStyle = {
    flexBasis: minAmountWidth * fontScale,
    maxWidth: Math.max(minAmountWidth, Math.min(valueWidth, MAX_VALUE_WIDTH)) * fontScale,
  };
  const labelParts = [
    getAreaName(country.code),
    rank === null
      ? t({ message: `not ranked`, comment: 'The country has no position in this ranking' })
      : formatOrdinal(rank),
    value !== null && (unit ? `${valueText} ${unit}` : valueText),
    ...notes,
    isOwn && t`your country`,
    isPinned && t({ message: `pinned`, comment: 'The user has pinned this country' }),
  ];
  return (
    <Touchable
      testID={`ranking-row-${country.code}`}
      label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, isLinked && styles.linkedRow, isOwn && styles.ownRow]}
    >
      {isOwn && (
        <LinearGradient
          colors={cardSurfaces.lead.gradient}
          start={[0, 0]}
          end={[1, 1]}
          style={StyleSheet.absoluteFill}
        />
      )}
      <AppText
        variant="labelStrong"
        color={palette.textSoft}
        style={{ minWidth: RANK_WIDTH * fontScale }}
      >
        {rank}
      </AppText>
      <Flag code={country.code} size={22} />
      <View style={[styles.middle, { flexBasis: Math.max(nameWidth, MIN_NAME_WIDTH) * fontScale }]}>
        <View style={styles.caption}>
          <AppText variant="bodyStrong">{getAreaName(country.code)}</AppText>
          {isPinned && <Icon name="star" size={14} color={palette.amber} />}
          {note !== '' && (
            <AppText variant="footnote" color={noteColor}>
              {note}
            </AppText>
          )}
        </View>
        {item.barFraction !== null && (
          <MeterBar fraction={item.barFraction} color={isOwn ? palette.selected : palette.accent} />
        )}
      </View>
      <View style={[styles.amount, amountStyle]}>
        <AppText variant="bodyStrong" style={styles.value}>
          {valueText}
        </AppText>
        {unit !== undefined && (
          <AppText variant="footnote" color={noteColor}>
            {unit}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-start',
    columnGap: spacing.sm,
    minHeight: RANKING_ROW_HEIGHT,
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: palette.panel,
    borderRadius: radii.chip,
    backgroundColor: palette.panel,
  },
  linkedRow: { borderColor: palette.selected },
  ownRow: { borderColor: palette.highlight, backgroundColor: palette.canvas },
  middle: { flexGrow: 1, maxWidth: '100%', gap: 6 },
  caption: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  // The amount takes free width first, up to its limit.
  amount: { flexGrow: 100, alignItems: 'flex-end', marginLeft: 'auto' },
  value: { fontSize: RANKING_VALUE_FONT_SIZE, textAlign: 'right' },
});
