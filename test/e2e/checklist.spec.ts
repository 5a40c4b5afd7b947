import { expect, test } from '@playwright/test';
import { dragFinger, getButton, getCenter, openApp } from './support/phone';

const FIRST_ITEM = 'Check the calendar';
const OPEN_ITEM = 'Pick three priorities';

const getItem = (page, name) =>
  page.getByRole('checkbox', { name, exact: true });
const getAddField = page => page.getByRole('textbox', { name: 'Add an item' });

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

test('an item still ticks after a short swipe', async ({ page }) => {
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
