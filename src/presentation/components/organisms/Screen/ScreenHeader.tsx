import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../../hooks/App/useServices';
import { useIsTabScreen } from '../../../hooks/Navigation/useIsTabScreen';
import { AppText } from '../../atoms/Common/AppText';
import { IconButton } from '../../atoms/Common/IconButton';
import { ScreenSubtitle } from '../../atoms/Common/ScreenSubtitle';
import { LastUpdatedButton } from '../../molecules/Screen/LastUpdatedButton';
import { ScreenTitle } from '../../molecules/Screen/ScreenTitle';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';

export interface ScreenHeaderProps {
  title: string;
  flagCode?: string;
  onTitlePress?(): void;
  /** Replaces the "Last updated" line. */
  subtitle?: string;
}

export function ScreenHeader({
  title,
  flagCode,
  onTitlePress,
  subtitle,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTabScreen = useIsTabScreen();
  const { notice } = useServices();
  return (
    <View style={[styles.band, { paddingTop: insets.top + spacing.sm }]}>
      {notice !== undefined && (
        <AppText variant="overline" color={palette.amber} style={layout.centeredText}>
          {notice}
        </AppText>
      )}
      <View style={[layout.screenWidth, layout.row, styles.row]}>
        {!isTabScreen && (
          <IconButton
            isFilled
            icon="chevron-back"
            label={t({ message: 'Back', comment: 'Button that returns to the previous screen' })}
            onPress={() => navigation.goBack()}
          />
        )}
        <View style={[layout.fill, styles.titles]}>
          <ScreenTitle
            title={title}
            flagCode={flagCode}
            buttonCount={isTabScreen ? 2 : 1}
            onPress={onTitlePress}
          />
          {subtitle === undefined ? <LastUpdatedButton /> : <ScreenSubtitle text={subtitle} />}
        </View>
        {isTabScreen && (
          <>
            <IconButton
              isFilled
              icon="layers-outline"
              label={t`Reserves`}
              onPress={() => navigation.navigate('Reserves')}
            />
            <IconButton
              isFilled
              icon="settings-outline"
              label={t`Settings`}
              onPress={() => navigation.navigate('Settings')}
            />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { zIndex: 1, backgroundColor: palette.band },
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  titles: { paddingLeft: 2 },
});
