import { t } from '@lingui/core/macro';
import { Linking } from 'react-native';
import { useServices } from './useServices';

/** Returns a function that opens a URL in another app, and shows a toast if none can. */
export function useOpenUrl(): (url: string) => void {
  const { toastStore } = useServices();
  return (url) => {
    Linking.openURL(url).catch(() =>
      toastStore.getState().showToast(t`The link could not be opened.`),
    );
  };
}
