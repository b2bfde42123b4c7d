import type { ReactElement } from 'react';
import { Path, type PathProps } from 'react-native-svg';

/** Victory fills these in when it clones the element. */
interface Props {
  d?: string;
  transform?: string;
  style?: PathProps;
}

/**
 * Victory's `pathComponent`. Its default passes ARIA and DOM props on to every shape; ours draws
 * only, since each chart is announced as a whole.
 */
export function ChartPath({ d, transform, style }: Props): ReactElement {
  const { fill, fillOpacity, opacity, stroke, strokeDasharray, strokeWidth } = style ?? {};
  return (
    <Path
      d={d}
      transform={transform}
      fill={fill}
      fillOpacity={fillOpacity}
      opacity={opacity}
      stroke={stroke}
      strokeDasharray={strokeDasharray}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
