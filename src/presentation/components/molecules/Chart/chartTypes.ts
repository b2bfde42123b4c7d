import type { ScaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';

/** One value per point of the x axis. Null is a gap. */
export type ChartValues = readonly (number | null)[];

export type ValueRange = readonly [min: number, max: number];

export type LinePattern = 'solid' | 'dashed' | 'dotted' | 'dash-dot';

export interface AxisTick {
  /** The index of a point. A fraction lies between two points. */
  index: number;
  label: string;
  /** The label in a print image, which has room for the year or the date. */
  getPrintLabel?(): string;
  /** Draws a vertical line, as at midnight. */
  hasRule?: boolean;
}

/** An x axis of evenly spaced points. */
export interface ChartAxis {
  pointCount: number;
  ticks: readonly AxisTick[];
  /** The title of the read-out. It is called for the touched point only. */
  getPointLabel(index: number): string;
}

export interface LegendItem {
  name: string;
  color: string;
  /** Set for a line. Without it the swatch is a dot. */
  pattern?: LinePattern;
}

export interface ChartSeries extends LegendItem {
  values: ChartValues;
}

export interface ReadoutRow extends LegendItem {
  getText(index: number): string;
}

export interface ChartScales {
  /** From a point's index to pixels. */
  x: ScaleLinear<number, number>;
  /** From a value to pixels. */
  y: ScaleLinear<number, number>;
}

/** A button under the chart, while a tap pins a point. */
export interface PinAction {
  title: string;
  onPress(): void;
}

/** What every chart takes. */
export interface ChartProps {
  /** One sentence for screen readers. */
  summary: string;
  axis: ChartAxis;
  /** Printed above the y axis. */
  unit: string;
  /** Replaces the automatic ticks. The y axis then includes them all. */
  yTicks?: readonly number[];
  /** Converts a tick's value to the number that is printed, such as MW to GW. */
  toAxisValue?(value: number): number;
  /** For each point, whether it is marked as incomplete in the plot, the legend and the read-out. */
  incompleteFlags?: readonly boolean[];
  getPinAction?(index: number): PinAction | null;
  height?: number;
}

/** A series as a print image names it. */
export interface LabelledSeries extends ChartSeries {
  shape: 'line' | 'band' | 'layer' | 'bars';
  /** The lower edge of a band or a layer, whose upper edge is `values`. */
  lowValues?: ChartValues;
  /** Adds a line's last value under its name. */
  formatLastValue?(value: number): string;
}

export interface ChartFrameProps extends ChartProps {
  valueRange: ValueRange;
  legend: readonly LegendItem[];
  /** Replaces the legend in print. */
  labelledSeries: readonly LabelledSeries[];
  /** The first also stands beside the cursor. */
  readoutRows: readonly ReadoutRow[];
  /** Draws the series as SVG elements. */
  children(scales: ChartScales): ReactNode;
}
