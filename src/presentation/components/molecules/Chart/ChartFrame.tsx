import type { ReactElement } from 'react';
import { useIsPrinting } from '../../../hooks/Print/usePrintScale';
import { PrintChartFrame } from '../Print/PrintChartFrame';
import type { ChartFrameProps } from './chartTypes';
import { ScreenChartFrame } from './ScreenChartFrame';

/** What every chart draws around its series. */
export function ChartFrame(props: ChartFrameProps): ReactElement {
  return useIsPrinting() ? <PrintChartFrame {...props} /> : <ScreenChartFrame {...props} />;
}
