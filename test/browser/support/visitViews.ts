import { expect, type Page, type Request } from '@playwright/test';
import { createMessageMatcher } from './catalog';
import { storePreferences } from './preferences';
import { disableMinContent } from './textLayout';
import { VIEW_PREFERENCES, type AppScreen, type Control } from './views';

/** FlatList's default `updateCellsBatchingPeriod`. */
const LIST_BATCHING_PERIOD_MS = 50;

function trackPendingRequests(page: Page): Set<Request> {
  const requests = new Set<Request>();
  page.on('request', (request) => requests.add(request));
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));
  return requests;
}

/** Runs in the page. Resolves once nothing is loading and no list has mounted a further batch. */
async function waitForIdleDocument(batchingPeriodMs: number): Promise<void> {
  const waitForTimer = (delayMs: number) => new Promise((resolve) => setTimeout(resolve, delayMs));
  // The test clock replaces `requestAnimationFrame`, but an observer reports after a real layout.
  const waitForLayout = () =>
    new Promise((resolve) =>
      new ResizeObserver((_, observer) => resolve(observer.disconnect())).observe(document.body),
    );
  let previousText: string | null;
  do {
    previousText = document.body.textContent;
    await waitForLayout();
    // `onLayout` fires in a timer of its own, and then starts the list's period.
    await waitForTimer(0);
    await waitForTimer(batchingPeriodMs);
    await waitForLayout();
  } while (
    document.body.textContent !== previousText ||
    document.querySelector('[role=progressbar]:not([aria-hidden=true] *)')
  );
}

/** Opens a path as the browser's history does, which saves a page load. */
async function navigateInPage(page: Page, path: string) {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

/** Loads the app, and calls `checkView` on each screen and each of its views. Needs reduced motion. */
export async function visitViews(
  page: Page,
  screens: AppScreen[],
  languageCode: string,
  checkView: (name: string) => Promise<void>,
) {
  const matchMessage = createMessageMatcher(languageCode);
  const pendingRequests = trackPendingRequests(page);
  const sheet = page.getByTestId('sheet');

  async function pressControl(control: Control, scope = page.locator('body')) {
    await scope
      .getByLabel(typeof control === 'string' ? matchMessage(control) : control)
      .and(page.locator(':is([role=button], [role=radio]):not([aria-hidden=true] *)'))
      .first()
      .dispatchEvent('click');
  }

  async function checkLoadedView(name: string) {
    do await page.evaluate(waitForIdleDocument, LIST_BATCHING_PERIOD_MS);
    while (pendingRequests.size > 0);
    await checkView(name);
  }

  await storePreferences(page, VIEW_PREFERENCES);
  await page.goto(screens[0]!.path);
  await disableMinContent(page);

  for (const [index, screen] of screens.entries()) {
    if (index > 0) await navigateInPage(page, screen.path);
    await expect(page.getByTestId(`screen-${screen.name}`).last()).toBeVisible();
    await checkLoadedView(screen.path);

    for (const view of screen.views ?? []) {
      if ('tap' in view) {
        await pressControl(view.tap);
        await checkLoadedView(`${screen.path}, ${view.name}`);
        continue;
      }
      await pressControl(view.sheet);
      await expect(sheet).toBeInViewport();
      if (view.tapInSheet) await pressControl(view.tapInSheet, sheet);
      await checkLoadedView(`${screen.path}, ${view.name}`);
      await pressControl('Close', sheet);
      await expect(sheet).toHaveCount(0);
    }
  }
}
