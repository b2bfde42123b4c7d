import type { ReactElement } from 'react';
import { AppText } from '../../atoms/Common/AppText';
import { Icon, type IconName } from '../../atoms/Common/Icon';
import { Touchable } from '../../atoms/Common/Touchable';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';

interface Props {
  title: string;
  icon: IconName;
  onPress(): void;
  label?: string;
  color?: string;
}

export function TextButton({
  title,
  icon,
  onPress,
  label = title,
  color = palette.textSoft,
}: Props): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[layout.row, layout.shrink, { gap: spacing.xs }]}
    >
      <AppText variant="labelStrong" color={color} style={layout.shrink}>
        {title}
      </AppText>
      <Icon name={icon} size={15} color={color} />
    </Touchable>
  );
}
