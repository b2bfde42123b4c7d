import { expect, type Page, type Request } from '@playwright/test';
import { createMessageMatcher } from './catalog';
import { storePreferences } from './preferences';
import { disableMinContent } from './textLayout';
import { VIEW_PREFERENCES, type AppScreen, type Control } from './views';

function trackPendingRequests(page: Page): Set<Request> {
  const requests = new Set<Request>();
  page.on('request', (request) => requests.add(request));
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));
  return requests;
}

/** Runs in the page. Resolves once nothing is loading and the screen's list has all its items. */
async function waitForIdleDocument(): Promise<void> {
  const findShown = (selector: string) =>
    document.querySelector(`${selector}:not([aria-hidden=true] *)`);
  const scrollList = (top: number) =>
    findShown('[data-testid=screen-scroll-view]')?.scrollBy({ top });
  // The test clock replaces `requestAnimationFrame`, but an observer reports after a real layout.
  // Like `onLayout`, this then waits for a timer.
  const waitForLayout = () =>
    new Promise((resolve) =>
      new ResizeObserver((_, observer) => {
        observer.disconnect();
        setTimeout(resolve);
      }).observe(document.body),
    );

  const STABLE_LAYOUT_COUNT = 3;
  let stableCount = 0;
  while (stableCount < STABLE_LAYOUT_COUNT) {
    const previousText = document.body.textContent;
    // At its end, a list mounts its next items without delay.
    scrollList(1e6);
    await waitForLayout();
    const isStable = document.body.textContent === previousText && !findShown('[role=progressbar]');
    stableCount = isStable ? stableCount + 1 : 0;
  }
  scrollList(-1e6);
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
    do await page.evaluate(waitForIdleDocument);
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
