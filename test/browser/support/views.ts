// Every screen and sheet, reached in any language.
import { expect, type Page } from '@playwright/test';
import type { MessageMatcher } from './catalog';
import { openSheet } from './sheet';

/** The English message of a control's label, or a pattern for a label that is not translated. */
type Control = string | RegExp;

/** A further view of a screen. Each starts from the one before, with its sheet closed. */
type View = { name: string } & ({ tap: Control } | { sheet: Control });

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

export const SCREENS: AppScreen[] = [
  {
    name: 'Dashboard',
    path: '/',
    views: [
      { name: 'country picker', sheet: 'Country: {area}' },
      { name: 'explanation', sheet: 'Explain {subject}' },
    ],
  },
  { name: 'Power', path: '/power', views: HISTORY_VIEWS },
  {
    name: 'Prices',
    path: '/prices/se',
    views: [
      { name: 'export sheet', sheet: 'Share {subject}' },
      { name: 'appliance editor', sheet: 'Add an appliance' },
      { name: 'zone picker', sheet: 'Price zone' },
      ...HISTORY_VIEWS,
    ],
  },
  { name: 'Gas', path: '/gas' },
  { name: 'Fuel', path: '/fuel/lu' },
  { name: 'Flows', path: '/flows/de' },
  {
    name: 'Flows',
    path: '/flows',
    views: [
      { name: 'list', tap: 'Show list' },
      { name: 'calendar', sheet: 'Day' },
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
    ],
  },
  {
    name: 'Overview',
    path: '/overview',
    views: [
      { name: 'renewables', tap: 'Renewables' },
      { name: 'carbon', tap: /^CO₂/ },
      { name: 'prices', tap: 'Price' },
      { name: 'map', tap: 'Map' },
    ],
  },
  { name: 'CountryDetail', path: '/country/lu' },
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
    ],
  },
];

/** Call before the first page load, so that Compare and Settings have pins to show. */
export async function storePins(page: Page) {
  await page.addInitScript(() =>
    localStorage.setItem('preferences/pinned', JSON.stringify(['DK', 'LU', 'MT', 'SE'])),
  );
}

/** A list mounts its cards in batches, so this also waits until the page's text stays the same. */
async function waitUntilLoaded(page: Page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  let previousText: string | undefined;
  async function isLoaded() {
    const text = await page.locator('body').innerText();
    const isUnchanged = text === previousText;
    previousText = text;
    return isUnchanged && (await page.getByRole('progressbar').count()) === 0;
  }
  await expect.poll(isLoaded, { intervals: [250] }).toBe(true);
}

/** Calls `checkView` on the screen that `page` shows, and on each of its further views. */
export async function visitViews(
  page: Page,
  screen: AppScreen,
  matchMessage: MessageMatcher,
  checkView: (name: string) => Promise<void>,
) {
  function findControl(control: Control) {
    const name = typeof control === 'string' ? matchMessage(control) : control;
    return page.getByRole('button', { name }).or(page.getByRole('radio', { name })).first();
  }

  await waitUntilLoaded(page);
  await checkView(screen.path);
  for (const view of screen.views ?? []) {
    if ('sheet' in view) await openSheet(findControl(view.sheet));
    else await findControl(view.tap).tap();
    await waitUntilLoaded(page);
    await checkView(`${screen.path}, ${view.name}`);
    if ('sheet' in view) await page.keyboard.press('Escape');
    await expect(page.getByTestId('sheet')).toHaveCount(0);
  }
}
