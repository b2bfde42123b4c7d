import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useServices } from '../../../hooks/App/useServices';
import { useSheet } from '../../../hooks/App/useSheet';
import { useLanguage } from '../../../hooks/Preferences/useLanguage';
import { ListRow } from '../../molecules/Common/ListRow';
import { RowGroup } from '../../molecules/Common/RowGroup';
import { Icon } from '../../atoms/Common/Icon';
import { LanguageSheet } from './LanguageSheet';

export function LanguageSettings(): ReactElement {
  const { supportEmail } = useServices();
  const { language } = useLanguage();
  const sheet = useSheet();
  return (
    <>
      <RowGroup
        footnote={
          supportEmail === undefined
            ? t`All languages but English are model-translated, and can contain mistakes. To correct one, send a screenshot to the contact on the app's store page.`
            : t`All languages but English are model-translated, and can contain mistakes. To correct one, send a screenshot to ${supportEmail}.`
        }
      >
        <ListRow
          title={t`Language`}
          value={language.nativeName}
          leading={<Icon name="language-outline" size={22} />}
          icon="chevron-forward"
          onPress={sheet.openSheet}
        />
      </RowGroup>
      {sheet.isOpen && <LanguageSheet onClose={sheet.closeSheet} />}
    </>
  );
}
