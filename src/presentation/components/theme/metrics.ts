export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20 } as const;

export const radii = { row: 12, chip: 20, card: 30, round: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const MIN_TOUCH_SIZE = 44;

/** On a tablet, sheets and running text stay in a centred column of this width. */
export const MAX_CONTENT_WIDTH = 640;

/** A screen's header and cards together grow no wider than this. */
export const MAX_SCREEN_WIDTH = 1120;

/** From this window width, cards stand in two columns, each as wide as a phone's. */
export const MIN_TWO_COLUMN_WIDTH = 700;

/** Without the bottom safe-area inset. */
export const TAB_BAR_HEIGHT = 60;

export const CARD_GAP = 14;

export const MIX_PIE_SIZE = 156;
