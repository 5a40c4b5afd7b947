import { expect } from '@playwright/test';
import { getButton } from './phone';

/** Waits until the slide fills the screen: a tap during the transition can miss its button. */
export async function pauseSlideshow(page, pauseLabel = 'Pause') {
  const slide = getButton(page, /^Photo \d+ of|枚目の写真$/);
  await expect
    .poll(() => slide.boundingBox(), { intervals: [50] })
    .toMatchObject({ x: 0, y: 0 });
  await getButton(page, pauseLabel).tap();
}
