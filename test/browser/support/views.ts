// Every screen and sheet, reached in any language.

/** The English message of a control's label, or a pattern for a label that is not translated. */
export type Control = string | RegExp;

/** A further view of a screen. Each starts from the one before, with its sheet closed. */
type View = { name: string } & ({ tap: Control } | { sheet: Control; tapInSheet?: Control });

export interface AppScreen {
  /** The route's name. */
  name: string;
  path: string;
  views?: View[];
}

const HISTORY_VIEWS: View[] = [
  { name: 'past day', tap: 'Previous day' },
  { name: 'five years', tap: '5y' },
];

const EXPORT_VIEWS: View[] = [
  { name: 'export sheet', sheet: 'Share {subject}' },
  { name: 'print preview', sheet: 'Share {subject}', tapInSheet: 'For print' },
];

export const SCREENS: AppScreen[] = [
  {
    name: 'Dashboard',
    path: '/',
    views: [
      { name: 'country picker', sheet: 'Country: {area}' },
      { name: 'explanation', sheet: 'Explain {subject}' },
    ],
  },
  { name: 'Power', path: '/power', views: [...EXPORT_VIEWS, ...HISTORY_VIEWS] },
  {
    name: 'Prices',
    path: '/prices/se',
    views: [
      { name: 'tariff periods', sheet: 'Your tariff' },
      { name: 'appliance editor', sheet: 'Add an appliance' },
      { name: 'zone picker', sheet: 'Price zone' },
      ...HISTORY_VIEWS,
    ],
  },
  { name: 'Gas', path: '/gas' },
  // Finland's prices are withheld, and Malta has no exchange.
  { name: 'Prices', path: '/prices/fi' },
  { name: 'CountryDetail', path: '/country/mt' },
  { name: 'Fuel', path: '/fuel/lu' },
  {
    name: 'Flows',
    path: '/flows/de',
    views: [
      { name: 'months', tap: 'By month' },
      { name: 'map', tap: 'Close {title}' },
      { name: 'list', tap: 'Show list' },
      { name: 'calendar', sheet: 'Day: {day}' },
      { name: 'gas list', tap: 'Gas flows' },
    ],
  },
  {
    name: 'Reserves',
    path: '/reserves',
    views: [
      { name: 'list', tap: 'Show list' },
      { name: 'facility sheet', sheet: /^UGS Rehden/ },
      { name: 'oil list', tap: 'Oil terminals' },
      { name: 'coal list', tap: 'Coal' },
      { name: 'LNG list', tap: 'LNG' },
      { name: 'LNG terminal sheet', sheet: /^Zeebrugge/ },
    ],
  },
  {
    name: 'Overview',
    path: '/overview',
    views: [
      { name: 'renewables', tap: 'Renewables' },
      { name: 'carbon', tap: /^CO₂/ },
      { name: 'days of supply', tap: 'Reserves in days' },
      { name: 'fuel', tap: 'Fuel' },
      { name: 'prices', tap: 'Price' },
      ...EXPORT_VIEWS,
      { name: 'map', tap: 'Map' },
    ],
  },
  { name: 'CountryDetail', path: '/country/se' },
  {
    name: 'Compare',
    path: '/compare',
    views: [
      { name: 'gas and fuel', tap: 'Gas and fuel' },
      { name: 'five years', tap: '5y' },
    ],
  },
  {
    name: 'Settings',
    path: '/settings',
    views: [
      { name: 'tariff editor', sheet: 'Your tariff' },
      { name: 'pin picker', sheet: 'Pin countries' },
      { name: 'provider sheet', sheet: /^ENTSOG, / },
      { name: 'language sheet', sheet: 'Language' },
    ],
  },
  { name: 'Privacy', path: '/privacy' },
  { name: 'Licences', path: '/licences' },
];

/** Stored before the app starts, so that the screens have pins and a tariff to show. */
export const VIEW_PREFERENCES = {
  formatVersion: 2,
  pinned: ['DK', 'LU', 'MT', 'SE'],
  tariffs: {
    SE: {
      currency: 'SEK',
      baseFee: 92.5,
      vatPct: 25,
      periods: [{ startMinute: 1020, endMinute: 1260, days: 'weekdays', fee: 180 }],
    },
  },
};
