import type { ReactElement, ReactNode } from 'react';
import Svg from 'react-native-svg';
import { usePrintScale } from '../../../hooks/Print/usePrintScale';
import { PRINT_DRAWING } from '../../theme/print';

interface Props {
  height?: number;
  children: ReactNode;
}

/** An SVG across a print page. `height` and the coordinates of `children` are in print units. */
export function PrintDrawing({ height = PRINT_DRAWING.height, children }: Props): ReactElement {
  const scale = usePrintScale();
  const { width } = PRINT_DRAWING;
  return (
    <Svg
      testID="print-drawing"
      width={width * scale}
      height={height * scale}
      viewBox={`0 0 ${width} ${height}`}
    >
      {children}
    </Svg>
  );
}
