import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { translate } from '../../../i18n/translate';
import { BUNDLED_DATA_CREDITS } from '../../../presenters/Sources/sourceCredits';
import { ListRow } from '../../molecules/Common/ListRow';
import { RowGroup } from '../../molecules/Common/RowGroup';

export function BundledDataSettings(): ReactElement {
  return (
    <RowGroup title={t`Maps and places`}>
      {BUNDLED_DATA_CREDITS.map(({ name, credit }) => (
        <ListRow key={name} title={name} detail={translate(credit)} />
      ))}
    </RowGroup>
  );
}
