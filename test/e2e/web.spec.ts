import { expect, test } from '@playwright/test';
import {
  dragFinger,
  getButton,
  getCenter,
  openApp,
  waitForSortableList,
} from './support/phone';

test('dragging the handle reorders a bookmark', async ({ page }) => {
  await openApp(page, { link: '/web', sample: 1 });
  await page.getByRole('switch', { name: 'Reorder bookmarks' }).tap();
  await waitForSortableList(page);
  const handle = getButton(page, 'Reorder Desk journal');
  await handle.tap({ trial: true });
  const start = await getCenter(handle);
  await dragFinger(page, start, { x: start.x, y: start.y + 170 });
  await expect(page.getByTestId('drag-handle').nth(2)).toHaveAccessibleName(
    'Reorder Desk journal',
  );
});
