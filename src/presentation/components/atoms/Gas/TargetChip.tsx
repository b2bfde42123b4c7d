import type { ReactElement } from 'react';
import type { TargetStatus } from '../../../../domain/gas/storageTarget';
import { getTargetLabel } from '../../../presenters/Gas/targetStatus';
import { palette } from '../../theme/palette';
import type { IconName } from '../Common/Icon';
import { Tag } from '../Common/Tag';

interface Props {
  status: TargetStatus;
}

/** A neutral status keeps the colour of the text around it. */
export const TARGET_TONE_COLORS: Record<TargetStatus['tone'], string | undefined> = {
  good: palette.green,
  warning: palette.amber,
  bad: palette.textDanger,
  neutral: undefined,
};

const TONE_ICONS: Record<TargetStatus['tone'], IconName | undefined> = {
  good: 'checkmark-done',
  warning: 'checkmark',
  bad: 'alert-circle',
  neutral: undefined,
};

export function TargetChip({ status: { level, tone } }: Props): ReactElement {
  return (
    <Tag text={getTargetLabel(level)} color={TARGET_TONE_COLORS[tone]} icon={TONE_ICONS[tone]} />
  );
}
