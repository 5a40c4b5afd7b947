import { expect } from '@playwright/test';
import { dragFinger, getButton, openApp } from './phone';

const TOUCH_INSET = 14;

/** Cells are labelled with their reference and what they show, as in "A3, 10". */
export function getCell(page, cellRef) {
  return page.getByLabel(new RegExp(`^${cellRef}[,、]`));
}

/** Near the left edge, because at a large font scale the centre of a visible cell can be off screen. */
async function getTouchPoint(page, cellRef) {
  const cell = getCell(page, cellRef);
  await expect(cell).toBeInViewport();
  const { x, y, height } = await cell.boundingBox();
  return { x: x + TOUCH_INSET, y: y + height / 2 };
}

export async function tapCell(page, cellRef) {
  const { x, y } = await getTouchPoint(page, cellRef);
  await page.touchscreen.tap(x, y);
}

/** Taps the keypad key or button for each character of a string, or each name in an array. */
export async function tapButtons(page, names) {
  for (const name of names) {
    await getButton(page, name).tap();
  }
}

/** Rests a finger on one cell, then drags it to another. */
export async function dragAcrossCells(page, fromCellRef, toCellRef) {
  const from = await getTouchPoint(page, fromCellRef);
  const to = await getTouchPoint(page, toCellRef);
  await dragFinger(page, from, to, { holdMs: 600, restMs: 300, stepCount: 4 });
}

function hasTransformedAncestor(element) {
  for (let node = element; node; node = node.parentElement) {
    if (!new DOMMatrix(getComputedStyle(node).transform).isIdentity) {
      return true;
    }
  }
  return false;
}

/** Waits for the screen transition too, during which a cell moves away from a measured point. */
export async function waitForGrid(page) {
  const grid = page.getByTestId('sheet-grid');
  await grid.waitFor();
  await expect.poll(() => grid.evaluate(hasTransformedAncestor)).toBe(false);
}

export async function openNewSheet(page) {
  await openApp(page, { link: '/sheet' });
  await getButton(page, 'New sheet').tap();
  await waitForGrid(page);
}
