import { useIsPrinting } from '../../../hooks/Print/usePrintScale';
import { palette } from '../../theme/palette';
import { printPalette } from '../../theme/print';

interface ChartInk {
  text: string;
  grid: string;
  shade: string;
  /** The line between two areas, and around a line that crosses them. */
  edge: string;
}

const SCREEN_INK = {
  text: palette.textSoft,
  grid: palette.overlay,
  shade: palette.overlay,
  edge: palette.canvas,
};
const PRINT_INK = {
  text: printPalette.mutedInk,
  grid: printPalette.rule,
  shade: printPalette.track,
  edge: printPalette.paper,
};

/** The colours of everything in a chart but its series. */
export function useChartInk(): ChartInk {
  return useIsPrinting() ? PRINT_INK : SCREEN_INK;
}
