export const printPalette = {
  paper: '#ffffff',
  ink: '#16121c',
  mutedInk: '#57525f',
  rule: '#d9d7dd',
  /** The empty part of a bar, and land without a value. */
  track: '#ecebef',
  accent: '#4b1d7d',
  bar: '#8a68b8',
} as const;

/** From low to high. Each step is darker, so that the order survives in greyscale. */
export const PRINT_SCALE_COLORS = ['#ece3f7', '#c9b2e6', '#a07fcc', '#714aa5', '#3f1869'] as const;

export const PRINT_IMAGE_WIDTH_PX = 2400;

/** In print units. A page grows beyond its 3:2 shape only where its notes need the room. */
export const PRINT_PAGE = { width: 800, minHeight: 533, margin: 28 } as const;

/** The room of a chart or a map on the page, in print units. */
export const PRINT_DRAWING = {
  width: PRINT_PAGE.width - 2 * PRINT_PAGE.margin,
  height: 310,
} as const;
