import { expect, test } from '@playwright/test';
import { dragFinger, getButton, getCenter } from './support/phone';
import { resizeViewport, VIEWPORTS } from './support/scenes';
import {
  dragAcrossCells,
  getCell,
  openNewSheet,
  tapButtons,
  tapCell,
} from './support/sheet';

test.beforeEach(({ page }) => openNewSheet(page));

function getSelectionName(page) {
  return getButton(page, /selected\. Go to a cell/);
}

async function goToRange(page, range) {
  await getSelectionName(page).tap();
  await page.getByLabel('Cell or range').fill(range);
  await getButton(page, 'Go').tap();
  await expect(page.getByRole('dialog')).toBeHidden();
}

function swipeDiagonally(page) {
  return dragFinger(
    page,
    { x: 340, y: 600 },
    { x: 100, y: 300 },
    { holdMs: 0, stepCount: 6 },
  );
}

async function getBottomRightCorner(page, cellRef) {
  const { x, y, width, height } = await getCell(page, cellRef).boundingBox();
  return { x: x + width, y: y + height };
}

async function dragHandle(page, cellRef, to) {
  await tapCell(page, cellRef);
  await expect(getSelectionName(page)).toHaveText(cellRef);
  await dragFinger(page, await getBottomRightCorner(page, cellRef), to);
}

async function tapColumnHeader(page, name) {
  const center = await getCenter(getButton(page, `Column ${name}`));
  await page.touchscreen.tap(center.x, center.y);
  await expect(getSelectionName(page)).toHaveText(`${name}:${name}`);
  return center;
}

test('a swipe scrolls both axes', async ({ page }) => {
  await swipeDiagonally(page);
  await expect(getButton(page, 'Column A')).not.toBeInViewport();
  await expect(getButton(page, 'Row 1')).not.toBeInViewport();
});

test('a frozen first row stays while the others scroll', async ({ page }) => {
  await getButton(page, 'Format').tap();
  await page.getByRole('switch', { name: 'Freeze the first row' }).tap();
  await getButton(page, 'Close').tap();
  await expect(page.getByRole('dialog')).toBeHidden();
  await swipeDiagonally(page);
  await expect(getButton(page, 'Row 2')).not.toBeInViewport();
  await expect(getButton(page, 'Row 1')).toBeInViewport();
});

test('dragging a handle extends the selection', async ({ page }) => {
  await dragHandle(page, 'B2', await getBottomRightCorner(page, 'C6'));
  await expect(getSelectionName(page)).toHaveText('B2:C6');
});

test('a drag past the edge of the grid scrolls it', async ({ page }) => {
  await dragHandle(page, 'B14', { x: 200, y: 830 });
  await expect(getButton(page, 'Row 1')).not.toBeInViewport({ ratio: 1 });
});

test('dragging a selected header selects more columns', async ({ page }) => {
  const from = await tapColumnHeader(page, 'A');
  await dragFinger(page, from, await getCenter(getButton(page, 'Column C')));
  await expect(getSelectionName(page)).toHaveText('A:C');
});

test('dragging the edge of a selected header resizes its column', async ({
  page,
}) => {
  const { x, y } = await tapColumnHeader(page, 'A');
  await dragFinger(page, { x: x + 43, y }, { x: 380, y });
  await expect(getCell(page, 'A1')).toHaveCSS('width', '280px');
});

test('a tap on the edge of selected headers resizes no column', async ({
  page,
}) => {
  await tapButtons(page, ['Format', 'Wider', 'Close']);
  await goToRange(page, 'A:B');
  const { x, y } = await getCenter(getButton(page, 'Column B'));
  await dragFinger(page, { x: x + 43, y }, { x: x + 43, y }, { stepCount: 0 });
  await expect(getCell(page, 'A1')).toHaveCSS('width', '100px');
});

test('holding a partly visible cell selects only that cell', async ({
  page,
}) => {
  await resizeViewport(page, { width: 360, height: 640 });
  await dragAcrossCells(page, 'D4', 'D4');
  await expect(getSelectionName(page)).toHaveText('D4');
});

for (const sizeName of ['small', 'landscape']) {
  test(`Z100 stays visible while it is edited on a ${sizeName} screen`, async ({
    page,
  }) => {
    await page.setViewportSize(VIEWPORTS[sizeName]);
    await goToRange(page, 'z100');
    await tapButtons(page, ['Edit Z100', 'MIN']);
    await expect(getCell(page, 'Z100')).toBeInViewport({ ratio: 1 });
  });
}

test('a half-typed cell survives a reload', async ({ page }) => {
  await tapButtons(page, ['Edit A1', ...'42']);
  await page.waitForTimeout(1500);
  await page.reload();
  await page.getByText('Sheet 1').tap();
  await expect(getCell(page, 'A1')).toHaveText('42');
});
