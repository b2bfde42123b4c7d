import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useServices } from '../../../hooks/App/useServices';
import { TextButton } from '../../atoms/Common/TextButton';

interface Props {
  title: string;
  url: string;
}

export function ExternalLink({ title, url }: Props): ReactElement {
  const { toastStore } = useServices();

  function openUrl(): void {
    Linking.openURL(url).catch(() =>
      toastStore.getState().showToast(t`The link could not be opened.`),
    );
  }

  return <TextButton role="link" title={title} icon="open-outline" onPress={openUrl} />;
}
