import { mapPalette } from './mapPalette';
import { palette } from './palette';

export interface Shade {
  fill: string;
  text: string;
}

export interface ChoroplethColors {
  /** For the lowest values first. */
  shades: readonly Shade[];
  /** A figure that cannot be compared with the others. */
  unranked: Shade;
  missingLand: string;
  otherLand: string;
  border: string;
}

/** Teal is the cheap end. */
export const screenChoroplethColors: ChoroplethColors = {
  shades: [palette.favourable, '#9fd0f0', '#cfa6ee', '#f78fc5', '#ffb066'].map((fill) => ({
    fill,
    text: palette.textOnSelected,
  })),
  unranked: { fill: '#6f6580', text: palette.textStrong },
  missingLand: '#453655',
  otherLand: mapPalette.otherLand,
  border: mapPalette.border,
};

/** Each shade is darker than the one before, so that the order survives greyscale. */
export const printChoroplethColors: ChoroplethColors = {
  shades: [
    { fill: '#e6d9f2', text: '#000000' },
    { fill: '#c4a8e0', text: '#000000' },
    { fill: '#9f75c9', text: '#000000' },
    { fill: '#6e3fa3', text: '#ffffff' },
    { fill: '#35125c', text: '#ffffff' },
  ],
  unranked: { fill: '#ffffff', text: '#000000' },
  missingLand: '#ffffff',
  otherLand: '#ffffff',
  border: '#777777',
};
