import type { Locator, Page } from '@playwright/test';
import type { Point } from '../../../src/types/geometry';

const STEP_COUNT = 12;
const STEP_DURATION_MS = 30;

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`locator must be visible, received ${locator}`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Moves one finger per stroke, all at once. Playwright's own touchscreen can only tap. */
export async function dragFingers(page: Page, ...strokes: (readonly [start: Point, end: Point])[]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    const touchPoints = strokes.map(([start, end], id) => ({
      id,
      x: start.x + ((end.x - start.x) * step) / STEP_COUNT,
      y: start.y + ((end.y - start.y) * step) / STEP_COUNT,
    }));
    await session.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints });
    await page.waitForTimeout(STEP_DURATION_MS);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
