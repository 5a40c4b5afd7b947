import { getButton, getCenter } from './phone';

/** Cells are labelled with their reference and what they show, as in "A3, 10". */
export function getCell(page, cellRef) {
  return page.getByLabel(new RegExp(`^${cellRef}[,、]`));
}

export async function tapCell(page, cellRef) {
  const { x, y } = await getCenter(getCell(page, cellRef));
  await page.touchscreen.tap(x, y);
}

/** Taps the keypad key or button for each character of a string, or each name in an array. */
export async function tapButtons(page, names) {
  for (const name of names) {
    await getButton(page, name).tap();
  }
}
