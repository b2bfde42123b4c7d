import { expect, type Locator } from '@playwright/test';

/** Taps `trigger` and waits until its sheet has stopped sliding, so that the next tap cannot miss. */
export async function openSheet(trigger: Locator) {
  await trigger.tap();
  const sheet = trigger.page().getByTestId('sheet');
  await expect(sheet.getByRole('heading').first()).toBeInViewport({ ratio: 1 });

  let previousTop: number | undefined;
  async function isSheetStill() {
    const top = (await sheet.boundingBox())?.y;
    const isStill = top === previousTop;
    previousTop = top;
    return isStill;
  }
  await expect.poll(isSheetStill, { intervals: [200] }).toBe(true);
}
