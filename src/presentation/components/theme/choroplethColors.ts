import { mapPalette } from './mapPalette';
import { palette } from './palette';
import { PRINT_SCALE_COLORS, printPalette } from './print';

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

const FIRST_DARK_PRINT_SHADE_INDEX = 3;

/** Only ranked figures are shaded, because in greyscale any other fill would pass for a class. */
export const printChoroplethColors: ChoroplethColors = {
  shades: PRINT_SCALE_COLORS.map((fill, index) => ({
    fill,
    text: index < FIRST_DARK_PRINT_SHADE_INDEX ? printPalette.ink : printPalette.paper,
  })),
  unranked: { fill: printPalette.paper, text: printPalette.ink },
  missingLand: printPalette.paper,
  otherLand: printPalette.paper,
  border: printPalette.mutedInk,
};
