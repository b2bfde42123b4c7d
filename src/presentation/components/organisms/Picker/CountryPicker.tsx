import { useState, type ReactElement } from 'react';
import { getAreaName } from '../../../../domain/places/areas';
import { Flag } from '../../atoms/Common/Flag';
import { PickerButton } from '../../molecules/Common/PickerButton';
import { CountryPickerSheet } from '../Sheet/CountryPickerSheet';

interface Props {
  areaCodes: readonly string[];
  selectedCode: string;
  onSelect(code: string): void;
}

export function CountryPicker(props: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerButton
        label="Country"
        title={getAreaName(props.selectedCode)}
        leading={<Flag code={props.selectedCode} size={15} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CountryPickerSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
