import type { AreaOutline, LineTone } from '../../map/MapScene';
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
  coal: '#d9d4e0',
} as const;

export const lineColors: Record<LineTone, string> = {
  plain: '#c3ade9b3',
  dimmed: '#c3ade959',
  import: mapPalette.imports,
  export: mapPalette.exports,
  missing: palette.amber,
};

/** Dash and gap of a border that is not reported, in screen points. */
export const MISSING_LINE_DASH = [2, 4];

/** In screen points. */
export const LAND_STROKE_WIDTH = 0.8;

export function getArrowColor(tone: LineTone): string {
  return tone === 'dimmed' ? '#9d8bbd' : palette.textStrong;
}

export function getLandColors(
  { isEU }: AreaOutline,
  isSelected: boolean,
): { fillColor: string; strokeColor: string } {
  if (isSelected)
    return { fillColor: mapPalette.selectedLand, strokeColor: mapPalette.selectedBorder };
  const fillColor = isEU ? mapPalette.memberLand : mapPalette.otherLand;
  return { fillColor, strokeColor: mapPalette.border };
}
