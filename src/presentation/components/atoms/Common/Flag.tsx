import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { getFlag } from '../../../../domain/places/areas';
import { palette } from '../../theme/palette';

interface Props {
  code: string;
  size?: number;
}

/** Decorative: the area's name always stands beside it. */
export function Flag({ code, size = 18 }: Props): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={{ fontSize: size, color: palette.textStrong }}
    >
      {getFlag(code)}
    </Text>
  );
}
