import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Flag } from '../../atoms/Common/Flag';
import { PickerButton } from '../../molecules/Common/PickerButton';
import { CountryPickerSheet } from '../Sheet/CountryPickerSheet';
import { useSheet } from '../../../hooks/App/useSheet';
import { getAreaName } from '../../../i18n/placeNames';

interface Props {
  areaCodes: readonly string[];
  selectedCode: string;
  onSelect(code: string): void;
}

export function CountryPicker(props: Props): ReactElement {
  const { isOpen, openSheet, closeSheet } = useSheet();
  return (
    <>
      <PickerButton
        label={t`Country`}
        title={getAreaName(props.selectedCode)}
        leading={<Flag code={props.selectedCode} size={15} />}
        onPress={openSheet}
      />
      {isOpen && <CountryPickerSheet {...props} onClose={closeSheet} />}
    </>
  );
}
