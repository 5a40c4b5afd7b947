import { expect, test } from '@playwright/test';
import {
  dragFinger,
  getButton,
  getCenter,
  openApp,
  waitForSortableList,
} from './support/phone';

test('dragging a handle reorders the menu', async ({ page }) => {
  await openApp(page, { link: '/settings' });
  await page.getByText('Edit menu').tap();
  // Settings is hidden when the transition ends. An earlier tap can miss its moving target.
  await page.getByText('Show seconds').waitFor({ state: 'hidden' });
  await getButton(page, 'Unlock for ¥600').tap();
  await page.getByRole('switch', { name: 'Checklists' }).tap({ trial: true });
  await waitForSortableList(page);
  const start = await getCenter(getButton(page, 'Reorder Checklists'));
  await dragFinger(page, start, { x: start.x, y: start.y + 140 });
  await expect(page.getByRole('switch').nth(2)).toHaveAccessibleName(
    'Checklists',
  );
});
