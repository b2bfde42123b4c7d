import type { Locator } from '@playwright/test';

const STEP_COUNT = 10;

/** Drags a finger from the centre of `target`, and returns the function that lifts it. */
export async function startTouchDrag(target: Locator, offset: { x: number; y: number }) {
  const page = target.page();
  const session = await page.context().newCDPSession(page);
  const box = (await target.boundingBox())!;

  for (let step = 0; step <= STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        {
          x: box.x + box.width / 2 + (offset.x * step) / STEP_COUNT,
          y: box.y + box.height / 2 + (offset.y * step) / STEP_COUNT,
        },
      ],
    });
  }
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
