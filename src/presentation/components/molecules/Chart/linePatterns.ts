import { palette } from '../../theme/palette';
import type { LinePattern } from './chartTypes';

export const DASH_ARRAYS: Record<LinePattern, string | undefined> = {
  solid: undefined,
  dashed: '6 5',
  dotted: '0.5 4.5',
  'dash-dot': '8 4.5 0.5 4.5',
};

/** For lines that have no colour of their own. Each differs in both colour and pattern. */
export const LINE_STYLES = [
  { color: palette.highlight, pattern: 'solid' },
  { color: palette.selected, pattern: 'dashed' },
  { color: palette.favourable, pattern: 'dotted' },
  { color: palette.amber, pattern: 'dash-dot' },
] as const;
