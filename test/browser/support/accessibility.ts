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
