import type { Locator } from '@playwright/test';

/** Drags horizontally through the middle, between fractions of the width. */
export async function dragHorizontally(
  target: Locator,
  startFraction: number,
  endFraction: number,
) {
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  const { mouse } = target.page();
  await mouse.move(x + width * startFraction, y + height / 2);
  await mouse.down();
  await mouse.move(x + width * endFraction, y + height / 2, { steps: 8 });
  await mouse.up();
}
