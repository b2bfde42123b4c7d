// axe cannot judge text on a gradient or a translucent fill, so the theme's pairs are checked here.
import { mapPalette } from '../../../src/presentation/components/theme/mapPalette';
import { cardSurfaces, palette } from '../../../src/presentation/components/theme/palette';

type ColorName = keyof typeof palette;

interface Surface {
  name: string;
  /** The fills above the canvas, the lowest first. */
  layers: string[];
  textColors: ColorName[];
}

const MIN_CONTRAST = 4.5;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** The red, green and blue of `#rrggbb[aa]` layers on the canvas, each from 0 to 1. */
function blendLayers(layers: string[]): number[] {
  return [palette.canvas, ...layers].reduce(
    (background, color) => {
      const channels = color.match(/\w\w/g)!.map((hex) => parseInt(hex, 16) / 255);
      const alpha = channels[3] ?? 1;
      return background.map((value, index) => value * (1 - alpha) + channels[index]! * alpha);
    },
    [0, 0, 0],
  );
}

/** Relative luminance, as WCAG defines it. */
function getLuminance(layers: string[]): number {
  return blendLayers(layers)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
    .reduce((total, value, index) => total + value * LUMINANCE_WEIGHTS[index]!, 0);
}

function getContrast(textColor: string, layers: string[]): number {
  const luminances = [getLuminance([...layers, textColor]), getLuminance(layers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const BODY_COLORS: ColorName[] = ['textStrong', 'textSoft', 'textMuted'];
const STATUS_COLORS: ColorName[] = ['green', 'amber', 'textDanger', 'grey'];

/** Both ends of a card's gradient: bare, under a button or plain tag, and under a coloured tag. */
function listCardSurfaces(kind: keyof typeof cardSurfaces, textColors: ColorName[]): Surface[] {
  return cardSurfaces[kind].gradient.flatMap((color): Surface[] => [
    { name: `${kind} card at ${color}`, layers: [color], textColors },
    { name: `overlay on ${color}`, layers: [color, palette.overlay], textColors: ['textStrong'] },
    {
      name: `inset on ${color}`,
      layers: [color, palette.inset],
      textColors: [...BODY_COLORS, ...STATUS_COLORS],
    },
  ]);
}

const SURFACES: Surface[] = [
  ...listCardSurfaces('regular', [...BODY_COLORS, ...STATUS_COLORS]),
  ...listCardSurfaces('lead', ['textStrong', 'textSoft', 'favourable']),
  { name: 'canvas', layers: [], textColors: [...BODY_COLORS, 'accent', 'textHighlight'] },
  { name: 'band', layers: [palette.band], textColors: [...BODY_COLORS, 'amber'] },
  {
    name: 'panel',
    layers: [palette.panel],
    textColors: [...BODY_COLORS, ...STATUS_COLORS, 'favourable', 'highlight'],
  },
  { name: 'search field', layers: [palette.panel, palette.overlay], textColors: BODY_COLORS },
  { name: 'selected control', layers: [palette.selected], textColors: ['textOnSelected'] },
  { name: 'delete action', layers: [palette.red], textColors: ['textOnSelected'] },
  { name: 'oil marker', layers: [mapPalette.oil], textColors: ['textOnSelected'] },
  { name: 'coal marker', layers: [mapPalette.badge], textColors: ['textStrong'] },
];

test('the formula gives the published ratio of #767676 on white', () => {
  expect(getContrast('#767676', ['#ffffff'])).toBeCloseTo(4.54, 2);
});

describe.each(SURFACES)('on the $name', ({ layers, textColors }) => {
  test.each(textColors)(`%s has a contrast of at least ${MIN_CONTRAST}`, (colorName) => {
    expect(getContrast(palette[colorName], layers)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
