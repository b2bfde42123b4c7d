import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { useServices } from '../../../hooks/useServices';
import { AppText } from '../../atoms/Common/AppText';
import { Icon } from '../../atoms/Common/Icon';
import { Touchable } from '../../atoms/Common/Touchable';
import { layout } from '../../theme/layout';

interface Props {
  title: string;
  url: string;
}

export function ExternalLink({ title, url }: Props): ReactElement {
  const { toastStore } = useServices();

  function openUrl(): void {
    Linking.openURL(url).catch(() =>
      toastStore.getState().showToast('The link could not be opened.'),
    );
  }

  return (
    <Touchable role="link" label={title} onPress={openUrl} style={[layout.row, styles.link]}>
      <AppText variant="control" style={[layout.shrink, styles.title]}>
        {title}
      </AppText>
      <Icon name="open-outline" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', maxWidth: '100%' },
  title: { textDecorationLine: 'underline' },
});
