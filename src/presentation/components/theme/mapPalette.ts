import type { AreaOutline, LineTone, SceneLine } from '../../map/MapScene';
import { palette, sourceColors } from './palette';

export const mapPalette = {
  sea: palette.canvas,
  clearSea: `${palette.canvas}00`,
  memberLand: '#411a69',
  otherLand: '#291c39',
  selectedLand: '#8145b3',
  border: palette.canvas,
  selectedBorder: palette.textSoft,
  badge: palette.canvas,
  gaugeTrack: '#6b5588',
  imports: palette.favourable,
  exports: palette.highlight,
  gas: sourceColors.gas,
  oil: palette.textHighlight,
  lng: '#7cc4ff',
} as const;

/** From the smallest class of coal stocks to the largest. */
export const COAL_SHADES = ['#5f5968', '#87818f', '#b3aeba', '#e4e0e9'] as const;

export const lineColors: Record<LineTone, string> = {
  plain: '#c3ade9b3',
  dimmed: '#c3ade94d',
  import: mapPalette.imports,
  export: mapPalette.exports,
  missing: palette.amber,
};

/** Dash and gap in screen points: dots for a border that is not reported, dashes for a partial one. */
export function getLineDash({
  tone,
  isPartial,
}: Pick<SceneLine, 'tone' | 'isPartial'>): number[] | undefined {
  if (tone === 'missing') return [2, 4];
  return isPartial ? [5, 3] : undefined;
}

/** In screen points. */
export const LAND_STROKE_WIDTH = 0.8;

export function getArrowColor(tone: LineTone): string {
  return tone === 'dimmed' ? '#9d8bbd' : palette.textStrong;
}

/** A shaded area keeps its `shade` while it is selected. */
export function getLandColors(
  { isEU }: AreaOutline,
  isSelected: boolean,
  shade?: string,
): { fillColor: string; strokeColor: string } {
  if (shade)
    return { fillColor: shade, strokeColor: isSelected ? palette.highlight : mapPalette.border };
  if (isSelected)
    return { fillColor: mapPalette.selectedLand, strokeColor: mapPalette.selectedBorder };
  const fillColor = isEU ? mapPalette.memberLand : mapPalette.otherLand;
  return { fillColor, strokeColor: mapPalette.border };
}
