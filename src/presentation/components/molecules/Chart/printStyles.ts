import { least } from 'd3-array';
import { hcl } from 'd3-color';
import { printPalette } from '../../theme/print';
import type { LegendItem } from './chartTypes';

/** CIE lightness, which is what remains of a colour in greyscale. */
const FILL_LIGHTNESSES = [40, 64, 87];
const BAR_LIGHTNESSES = [40, 64];
const BAND_LIGHTNESSES = [91, 77];
const LINE_LIGHTNESS = 46;

/** Low enough for every hue to keep its lightness in RGB. */
const MAX_CHROMAS = { dark: 36, pale: 22 };
const MIN_PALE_LIGHTNESS = 75;

/** The screen's colours are chosen for a dark ground, and need to be this much darker on white. */
const LIGHTNESS_SHIFT = 10;

function applyLightness(color: string, lightness: number): string {
  const { h, c } = hcl(color);
  const maxChroma = lightness < MIN_PALE_LIGHTNESS ? MAX_CHROMAS.dark : MAX_CHROMAS.pale;
  return hcl(h, Math.min(c || 0, maxChroma), lightness).formatHex();
}

/**
 * Keeps each hue, and takes the nearest of `lightnesses` that is free. All are used before one
 * repeats, so that areas differ even where the one between them is too thin to see.
 */
function alternateLightness<Item extends LegendItem>(
  items: readonly Item[],
  lightnesses: readonly number[],
): Item[] {
  const assigned: number[] = [];
  return items.map((item) => {
    const preferred = hcl(item.color).l - LIGHTNESS_SHIFT;
    const choices = lightnesses.filter(
      (lightness) => !assigned.slice(1 - lightnesses.length).includes(lightness),
    );
    assigned.push(least(choices, (lightness) => Math.abs(lightness - preferred))!);
    return { ...item, color: applyLightness(item.color, assigned.at(-1)!) };
  });
}

/** Recolours the layers of a stack or the slices of a pie, so that neighbours differ in greyscale. */
export function toPrintFills<Item extends LegendItem>(items: readonly Item[]): Item[] {
  return alternateLightness(items, FILL_LIGHTNESSES);
}

export function toPrintBars<Item extends LegendItem>(items: readonly Item[]): Item[] {
  if (items.length > 1) return alternateLightness(items, BAR_LIGHTNESSES);
  return items.map((item) => ({ ...item, color: printPalette.bar }));
}

export function toPrintBands<Item extends LegendItem>(items: readonly Item[]): Item[] {
  return items.map((item, index) => ({
    ...item,
    color: applyLightness(item.color, BAND_LIGHTNESSES[index % BAND_LIGHTNESSES.length]!),
  }));
}

/** The main line is the darkest. The others differ by their patterns. */
export function toPrintLines<Item extends LegendItem>(items: readonly Item[]): Item[] {
  return items.map((item, index) => ({
    ...item,
    color: index === 0 ? printPalette.accent : applyLightness(item.color, LINE_LIGHTNESS),
  }));
}

/** The colour of text on `fill`. */
export function getInkOnFill(fill: string): string {
  return hcl(fill).l < 50 ? printPalette.paper : printPalette.ink;
}
