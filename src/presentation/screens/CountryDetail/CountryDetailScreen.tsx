import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCountry } from '../../../domain/places/countries';
import { ActionButton } from '../../components/atoms/Common/ActionButton';
import { Banner } from '../../components/molecules/Screen/Banner';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';
import { ScreenCardList } from '../../components/organisms/Screen/ScreenCardList';
import { SummaryCards } from '../../components/organisms/Summary/SummaryCards';
import { spacing } from '../../components/theme/metrics';
import { playSelectionHaptic } from '../../haptics';
import { useBrowsedArea } from '../../hooks/Navigation/useBrowsedArea';
import { usePins } from '../../hooks/Preferences/usePins';
import { PIN_LIMIT_MESSAGE } from '../../messages';

export function CountryDetailScreen(): ReactElement {
  const navigation = useNavigation();
  const [code] = useBrowsedArea();
  const { pinnedCodes, isLimitReached, togglePin } = usePins();
  const country = getCountry(code);
  const isPinned = pinnedCodes.includes(code);
  const isPinDisabled = isLimitReached && !isPinned;
  const pinTitle = isPinned ? 'Unpin' : 'Pin';

  return (
    <ScreenFrame
      title={country.name}
      flagCode={code}
      controls={
        <View style={styles.buttons}>
          <ActionButton
            isPrimary={!isPinned}
            icon={isPinned ? 'star' : 'star-outline'}
            title={pinTitle}
            label={`${pinTitle} ${country.name}`}
            isDisabled={isPinDisabled}
            onPress={() => {
              playSelectionHaptic();
              togglePin(code);
            }}
          />
          <ActionButton
            icon="git-compare-outline"
            title="Compare"
            onPress={() => navigation.navigate('Compare', { country: code })}
          />
        </View>
      }
    >
      <ScreenCardList>
        {isPinDisabled && (
          <Banner
            icon="star"
            message={`${PIN_LIMIT_MESSAGE} Remove one in Settings.`}
            onPress={() => navigation.navigate('Settings')}
          />
        )}
        <SummaryCards country={country} />
      </ScreenCardList>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
