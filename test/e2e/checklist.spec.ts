import { expect, test } from '@playwright/test';
import { range } from 'es-toolkit';
import {
  dragFinger,
  getButton,
  getCenter,
  openApp,
  waitForSortableList,
} from './support/phone';

const FIRST_ITEM = 'Check the calendar';
const OPEN_ITEM = 'Pick three priorities';
const LONG_PRESS_MS = 800;

const getItem = (page, name) =>
  page.getByRole('checkbox', { name, exact: true });
const getAddField = page => page.getByRole('textbox', { name: 'Add an item' });
const getRenameField = page => page.getByRole('textbox', { name: 'Item text' });

/** The list is virtualized, so a row exists only once the rows before it have been in view. */
async function scrollToItem(page, name) {
  while ((await getItem(page, name).count()) === 0) {
    await page.getByRole('checkbox').last().scrollIntoViewIfNeeded();
  }
}

async function dragBy(page, locator, { x = 0, y = 0 }) {
  const start = await getCenter(locator);
  await dragFinger(page, start, { x: start.x + x, y: start.y + y });
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { link: '/checklist', sample: 1 });
  await page.getByText('Morning desk').tap();
  await getItem(page, FIRST_ITEM).tap({ trial: true });
});

test('dragging the handle reorders an item', async ({ page }) => {
  await waitForSortableList(page);
  await dragBy(page, getButton(page, `Reorder ${FIRST_ITEM}`), { y: 120 });
  await expect(page.getByRole('checkbox').nth(2)).toHaveAccessibleName(
    FIRST_ITEM,
  );
});

test('a long swipe deletes an item', async ({ page }) => {
  await dragBy(page, getItem(page, OPEN_ITEM), { x: -160 });
  await expect(page.getByText(`“${OPEN_ITEM}” deleted`)).toBeVisible();
  await expect(getItem(page, OPEN_ITEM)).toHaveCount(0);
});

test('an item can be checked after a short swipe', async ({ page }) => {
  await dragBy(page, getItem(page, OPEN_ITEM), { x: -50 });
  await getItem(page, OPEN_ITEM).tap();
  await expect(getItem(page, OPEN_ITEM)).toBeChecked();
});

test('the add field is ready for the next item after Return', async ({
  page,
}) => {
  await getAddField(page).tap();
  await page.keyboard.type('Tea\nMilk\n');
  await expect(getItem(page, 'Milk')).toBeVisible();
  await expect(getAddField(page)).toBeFocused();
});

test('the list scrolls to pasted items', async ({ page }) => {
  await getAddField(page).fill('A\nB\nC\nD\nE\nF\nG');
  await expect(getItem(page, 'G')).toBeInViewport();
});

test('a rename field far down the list is in view after a reload', async ({
  page,
}) => {
  await getAddField(page).fill(
    range(80)
      .map(index => `Item ${index}`)
      .join('\n'),
  );
  await scrollToItem(page, 'Item 70');
  await getItem(page, 'Item 70').click({ delay: LONG_PRESS_MS });
  await getRenameField(page).fill('Half-typed');
  await page.waitForTimeout(1000);
  await page.reload();
  await page.getByText('Morning desk').tap();
  await expect(getRenameField(page)).toBeInViewport();
});
