import type {Locator} from '@playwright/test';

const STEP_COUNT = 10;
const STEP_WIDTH = 20;

/** Uses touch events, because a mouse drag ends in a click on the row. */
export async function swipeLeft(row: Locator) {
  const box = await row.boundingBox();
  if (!box) throw new Error('row has no bounding box');
  const session = await row.page().context().newCDPSession(row.page());
  for (let step = 0; step <= STEP_COUNT; step++) {
    const point = {x: box.x + box.width - (step + 1) * STEP_WIDTH, y: box.y + box.height / 2};
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [point],
    });
  }
  await session.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
}
