export const TECHNOLOGIES = [
  'solar',
  'windOnshore',
  'windOffshore',
  'runOfRiver',
  'reservoir',
  'pumpedStorage',
  'biomass',
  'nuclear',
  'gas',
  'hardCoal',
  'lignite',
  'oil',
  'waste',
  'other',
] as const;

export type Technology = (typeof TECHNOLOGIES)[number];

export const RENEWABLE_TECHNOLOGIES: Technology[] = [
  'solar',
  'windOnshore',
  'windOffshore',
  'runOfRiver',
  'reservoir',
  'biomass',
];

/** Rough yearly mean output in MW, in the order of `TECHNOLOGIES`. */
// prettier-ignore
const MEAN_OUTPUT_ROWS: Record<string, number[]> = {
  //   solar   onsh  offsh  river  reser  pump   bio   nucl    gas  coal  lign  oil  waste  other
  AT: [  750,  1050,     0,  3500,   550,  520,  190,     0,   750,    0,    0,   0,   100,    20],
  BE: [ 1000,   600,   780,    20,     0,  140,  230,  2900,  1400,    0,    0,   0,   230,   300],
  BG: [  680,   155,     0,   130,   220,   20,   25,  1750,   210,   30, 1000,   0,     0,     0],
  CH: [  560,    15,     0,  1900,  1800,  750,    0,  2600,     0,    0,    0,   0,     0,   300],
  CY: [  130,    22,     0,     0,     0,    0,    5,     0,     0,    0,    0, 470,     0,     0],
  CZ: [  480,    80,     0,   120,   140,  110,  480,  3350,   390,  130, 2550,   0,    20,    90],
  DE: [ 7700, 12600,  3000,  1900,   150, 1150, 4200,     0,  6000, 3000, 7800, 350,   900,   250],
  DK: [  440,  1150,  1100,     0,     0,    0,  470,     0,   210,  260,    0,  30,   140,     0],
  EE: [  120,   150,     0,     3,     0,    0,   60,     0,     8,    0,    0, 220,    15,     0],
  ES: [ 5700,  6600,     0,  1000,  2600,  600,  420,  5950,  5200,  170,    0,  30,   220,    60],
  FI: [  120,  2400,     0,  1550,     0,    0,  620,  3550,   110,   70,  130,   0,    30,    70],
  FR: [ 3100,  4800,   600,  4700,  1900,  680,  350, 42000,  1900,   60,    0, 150,   380,     0],
  GR: [ 1200,  1280,     0,    90,   340,   40,   60,     0,  2450,    0,  330,   0,     0,     0],
  HR: [   90,   310,     0,   220,   470,   50,   80,     0,   320,   90,    0,   0,     0,     0],
  HU: [  800,    70,     0,    12,    12,    0,  130,  1800,   820,    0,  280,   0,    15,    60],
  IE: [  110,  1330,     0,    85,     0,   30,   60,     0,  1500,    0,    0,  70,    50,     0],
  IT: [ 3600,  2450,     0,  4000,   900,  350,  560,     0, 11800,  400,    0, 180,    30,  2100],
  LT: [  190,   430,     0,    45,     0,   65,   40,     0,   110,    0,    0,   0,    35,    20],
  LU: [   38,    52,     0,    10,     0,    0,   30,     0,     8,    0,    0,   0,    10,     0],
  LV: [   55,    30,     0,   350,     0,    0,   50,     0,   180,    0,    0,   0,     0,    10],
  NL: [ 2600,  1800,  1750,     0,     0,    0,  250,   400,  4300, 1000,    0,   0,   330,   200],
  NO: [    0,  1600,     0,  3300, 12300,  180,    0,     0,   130,    0,    0,   0,    20,    30],
  PL: [ 2100,  2700,     0,   170,    20,  140,  270,     0,  2100, 6700, 3600, 220,     0,   230],
  PT: [  680,  1550,     0,   900,   400,  400,  340,     0,   750,    0,    0,   0,     0,    25],
  RO: [  330,   700,     0,   950,   600,    0,   45,  1240,  1130,    0,  730,   0,     0,     0],
  SE: [  250,  4500,     0,     0,  7500,    0,    0,  5400,     0,    0,    0,   0,     0,   850],
  SI: [  110,     1,     0,   520,     0,   35,   12,   640,    55,    0,  300,   0,     8,     0],
  SK: [   70,     0,     0,   420,    50,   40,   90,  2100,   270,    0,   20,  45,     0,   110],
};

/** The yearly mean in MW, which is 0 for a technology that the country lacks. */
export function getMeanOutput(countryCode: string): Record<Technology, number> {
  const row = MEAN_OUTPUT_ROWS[countryCode];
  if (!row) throw new Error(`No sample power system for country ${countryCode}`);
  const entries = TECHNOLOGIES.map((technology, index) => [technology, row[index]]);
  return Object.fromEntries(entries) as Record<Technology, number>;
}
