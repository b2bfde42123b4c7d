import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCountry } from '../../../domain/places/countries';
import { ActionButton } from '../../components/atoms/Common/ActionButton';
import { Banner } from '../../components/molecules/Screen/Banner';
import { FullWidthItem } from '../../components/organisms/Screen/FullWidthItem';
import { ScreenCardList } from '../../components/organisms/Screen/ScreenCardList';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';
import { useSummaryCards } from '../../components/organisms/Summary/useSummaryCards';
import { spacing } from '../../components/theme/metrics';
import { playSelectionHaptic } from '../../haptics';
import { useBrowsedArea } from '../../hooks/Navigation/useBrowsedArea';
import { usePins } from '../../hooks/Preferences/usePins';
import { getAreaName } from '../../i18n/placeNames';
import { getPinLimitMessage } from '../../messages';

export function CountryDetailScreen(): ReactElement {
  const navigation = useNavigation();
  const [code] = useBrowsedArea();
  const { pinnedCodes, isLimitReached, togglePin } = usePins();
  const cards = useSummaryCards(getCountry(code));
  const area = getAreaName(code);
  const isPinned = pinnedCodes.includes(code);
  const isPinDisabled = isLimitReached && !isPinned;
  const pinTitle = isPinned
    ? t({ message: 'Unpin', comment: 'Button that removes a country from the favourites' })
    : t({ message: 'Pin', comment: 'Button that adds a country to the favourites' });

  return (
    <ScreenFrame
      title={area}
      flagCode={code}
      controls={
        <View style={styles.buttons}>
          <ActionButton
            isPrimary={!isPinned}
            icon={isPinned ? 'star' : 'star-outline'}
            title={pinTitle}
            label={isPinned ? t`Unpin ${area}` : t`Pin ${area}`}
            isDisabled={isPinDisabled}
            onPress={() => {
              playSelectionHaptic();
              togglePin(code);
            }}
          />
          <ActionButton
            icon="git-compare-outline"
            title={t`Compare`}
            onPress={() => navigation.navigate('Compare', { country: code })}
          />
        </View>
      }
    >
      <ScreenCardList>
        {isPinDisabled && (
          <FullWidthItem>
            <Banner
              icon="star"
              message={[
                getPinLimitMessage(),
                t({ message: 'Remove one in Settings.', comment: 'One of the pinned countries' }),
              ].join(' ')}
              onPress={() => navigation.navigate('Settings')}
            />
          </FullWidthItem>
        )}
        {cards}
      </ScreenCardList>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
