import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { announceText } from '../../../announcements';
import { TextButton } from '../../atoms/Common/TextButton';
import { palette } from '../../theme/palette';

interface Props {
  title: string;
  onConfirm(): void;
}

/** Deletes on a second press, so that a slip loses nothing. */
export function DeleteButton({ title, onConfirm }: Props): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const prompt = t`Tap again to delete`;

  function askToConfirm(): void {
    setIsConfirming(true);
    announceText(prompt);
  }

  return (
    <TextButton
      icon="trash-outline"
      color={palette.textDanger}
      title={isConfirming ? prompt : title}
      onPress={isConfirming ? onConfirm : askToConfirm}
    />
  );
}
