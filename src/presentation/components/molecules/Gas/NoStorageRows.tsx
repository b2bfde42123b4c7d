import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { getNoStorageMessage } from '../../../messages';
import { getTargetLabel } from '../../../presenters/Gas/targetStatus';
import { ListRow } from '../Common/ListRow';
import { RowGroup } from '../Common/RowGroup';

interface Props {
  area: string;
  onShowEu(): void;
}

export function NoStorageRows({ area, onShowEu }: Props): ReactElement {
  return (
    <RowGroup>
      <ListRow title={getTargetLabel('no-storage')} detail={getNoStorageMessage(area)} />
      <ListRow title={t`Show the EU as a whole`} icon="chevron-forward" onPress={onShowEu} />
    </RowGroup>
  );
}
