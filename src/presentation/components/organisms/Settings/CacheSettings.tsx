import { t } from '@lingui/core/macro';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useScreenStatus } from '../../../hooks/Query/useScreenStatus';
import { useServices } from '../../../hooks/App/useServices';
import { ListRow } from '../../molecules/Common/ListRow';
import { RowGroup } from '../../molecules/Common/RowGroup';
import { useFormatter } from '../../../hooks/App/useFormatter';
import type { Formatter } from '../../../i18n/Formatter';

const KILOBYTE = 1000;
const MEGABYTE = 1000 * KILOBYTE;

function formatSize(sizeBytes: number, { formatQuantity }: Formatter): string {
  return sizeBytes < MEGABYTE
    ? formatQuantity(Math.ceil(sizeBytes / KILOBYTE), 'KB')
    : formatQuantity(sizeBytes / MEGABYTE, 'MB', 1);
}

export function CacheSettings(): ReactElement {
  const { cache, queryStore, toastStore } = useServices();
  const formatter = useFormatter();
  const { retryFailed } = useScreenStatus();
  const [sizeBytes, setSizeBytes] = useState<number | null>(null);

  useFocusEffect(
    useCallback(() => {
      cache.getSizeBytes().then(setSizeBytes, () => setSizeBytes(null));
    }, [cache]),
  );

  async function clearCache(): Promise<void> {
    const { showToast } = toastStore.getState();
    try {
      await queryStore.getState().clearCache();
      setSizeBytes(await cache.getSizeBytes());
      showToast(t`Cache cleared.`);
      // The state of the sources on this screen was part of the cache.
      retryFailed();
    } catch {
      showToast(t`The cache could not be cleared. Please try again.`);
    }
  }

  return (
    <RowGroup
      title={t({
        message: 'Storage',
        context: 'space on the device',
        comment: 'Heading in Settings',
      })}
      footnote={t`Removes the data saved for offline use. Your country, pins and tariff are kept.`}
    >
      <ListRow
        title={t`Clear cache`}
        value={sizeBytes === null ? undefined : formatSize(sizeBytes, formatter)}
        icon="trash-outline"
        onPress={clearCache}
      />
    </RowGroup>
  );
}
