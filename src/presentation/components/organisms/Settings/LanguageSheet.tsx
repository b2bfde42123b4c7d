import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../../hooks/App/useServices';
import { useLanguage } from '../../../hooks/Preferences/useLanguage';
import { usePreference } from '../../../hooks/Preferences/usePreference';
import { compareNames } from '../../../i18n/placeNames';
import { OptionList } from '../../molecules/Common/OptionList';
import { Sheet } from '../Sheet/Sheet';

interface Props {
  onClose(): void;
}

const DEVICE_OPTION = 'device';

export function LanguageSheet({ onClose }: Props): ReactElement {
  const { languages } = useServices();
  const { deviceLanguage } = useLanguage();
  const [storedCode, storeCode] = usePreference('languageOverride');
  const [chosenCode, setChosenCode] = useState(storedCode);
  const languageOptions = languages
    .map(({ code, nativeName }) => ({ value: code, title: nativeName }))
    .sort((first, second) => compareNames(first.title, second.title));

  // A new language remounts the screen, so it applies once the sheet has slid away.
  function applyChoice(): void {
    onClose();
    storeCode(chosenCode);
  }

  return (
    <Sheet isFullHeight title={t`Language`} onClose={applyChoice}>
      {(slideAway) => (
        <OptionList
          label={t`Language`}
          options={[
            {
              value: DEVICE_OPTION,
              title: t`Same as this device`,
              detail: deviceLanguage.nativeName,
            },
            ...languageOptions,
          ]}
          value={chosenCode ?? DEVICE_OPTION}
          onSelect={(value) => {
            setChosenCode(value === DEVICE_OPTION ? null : value);
            slideAway();
          }}
        />
      )}
    </Sheet>
  );
}
