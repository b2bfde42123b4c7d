import type { EnergySource } from '../../../domain/generation/GenerationSample';

export const palette = {
  canvas: '#180b23',
  band: '#322248',
  panel: '#2b1e29',
  /** A control or a track on top of any surface. */
  overlay: '#ffffff1f',
  /** A recess in a card. */
  inset: '#180b2399',
  hairline: '#ffffff1a',

  textStrong: '#ffffff',
  textSoft: '#ebc7ff',
  textMuted: '#c3ade9',
  textOnSelected: '#180b23',
  /** Red and pink words on a card, where `red` and `highlight` lack contrast. */
  textDanger: '#ffb3b3',
  textHighlight: '#ff9ac8',

  accent: '#a46eff',
  selected: '#ebc7ff',
  /** "Now" and "you". */
  highlight: '#f84d9c',
  /** Cheap hours and imports. */
  favourable: '#6ee7d8',
  green: '#4ade80',
  amber: '#fbbf24',
  red: '#ff4d4d',
  grey: '#b4aebd',
} as const;

export const cardSurfaces = {
  regular: { gradient: ['#39105d', '#4b1d7d'], border: '#5a2591' },
  lead: { gradient: ['#8b36d176', '#aa60e696'], border: '#8145b3' },
} as const;

export const sourceColors: Record<EnergySource, string> = {
  solar: '#ffd23f',
  wind_onshore: '#6ee7d8',
  wind_offshore: '#2bb3c0',
  hydro: '#5b96ff',
  biomass: '#7ed957',
  nuclear: '#e9a8ff',
  gas: '#ff9248',
  coal: '#b4aebd',
  lignite: '#b9825f',
  oil: '#ff5c7a',
  other: '#85799c',
};

export const chartColors = {
  bar: '#cfa6ee',
  pastBar: '#9470b8',
  cheapestWindow: '#6ee7d824',
  pastRange: '#ffffff2e',
  outlook: '#f84d9c66',
  injection: palette.favourable,
  withdrawal: sourceColors.gas,
} as const;
