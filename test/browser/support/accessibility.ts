import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const CONTROL_ROLES = [
  'button',
  'link',
  'radio',
  'checkbox',
  'tab',
  'textbox',
  'searchbox',
] as const;
const MIN_TARGET_SIZE = 44;

export async function listAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** The controls that are narrower or lower than `MIN_TARGET_SIZE`. */
export async function listSmallControls(page: Page) {
  const controls = CONTROL_ROLES.map((role) => page.getByRole(role)).reduce((a, b) => a.or(b));
  const sizes = await controls.evaluateAll((elements: HTMLElement[]) =>
    elements.map(({ ariaLabel, offsetWidth, offsetHeight }) => ({
      label: ariaLabel,
      width: offsetWidth,
      height: offsetHeight,
    })),
  );
  return sizes.filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE);
}

/** The texts that the window or a box cuts off at the side. A sideways scroller may hold more. */
export function listClippedTexts(page: Page) {
  return page.locator('[dir]:visible:not([aria-hidden=true] *)').evaluateAll((elements) =>
    elements
      .filter((element) => {
        const range = document.createRange();
        range.selectNodeContents(element);
        const text = range.getBoundingClientRect();
        if (text.width === 0) return false;

        for (let box: Element | null = element; box; box = box.parentElement) {
          const { overflowX } = getComputedStyle(box);
          if (overflowX === 'auto') return false;
          const { left, right } = box.getBoundingClientRect();
          const isOutside = text.left < left - 1 || text.right > right + 1;
          if (isOutside && (overflowX === 'hidden' || box === document.body)) return true;
        }
        return false;
      })
      .map((element) => element.textContent),
  );
}

/** The words that are split over two lines because their box is too narrow. */
export function listBrokenWords(page: Page) {
  return page.locator('[dir]:visible:not([aria-hidden=true] *)').evaluateAll((elements) =>
    elements
      .flatMap((element) => [...element.childNodes])
      .filter((node) => node.nodeType === Node.TEXT_NODE)
      .flatMap((node) =>
        [...node.textContent!.matchAll(/[\p{L}\d]+/gu)]
          .filter(({ 0: word, index }) => {
            const range = document.createRange();
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
          })
          .map(([word]) => word),
      ),
  );
}
