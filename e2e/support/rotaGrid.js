import { getControl } from './interactions.js';

const MOVE_STEP_COUNT = 8;

/** Locates a shift or a free slot by the start of its label, such as `Tom Hale, Monday 11 January, 09:00`. */
export const getGridControl = (page, labelPattern) =>
  getControl(page, 'button', new RegExp(`^${labelPattern}`));

export async function dragOverTarget(page, locator) {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: MOVE_STEP_COUNT });
}

/** Holds a shift until its drag starts. `page.mouse.up()` drops it. */
export async function startDrag(page, shiftLocator) {
  await shiftLocator.hover();
  await page.mouse.down();
  await page.getByTestId('dragOverlay').waitFor();
}
