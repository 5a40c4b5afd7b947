import { expect, test } from '@playwright/test';
import { getButton, openApp } from './support/phone';

test('text typed one second before a reload is kept', async ({ page }) => {
  await openApp(page, { link: '/memo' });
  await getButton(page, 'New memo').tap();
  await page.getByLabel('Text', { exact: true }).pressSequentially('Buy ink');
  await page.waitForTimeout(1000);
  await page.reload();
  await expect(getButton(page, /Buy ink/)).toBeVisible();
});

test('IME composition continues across an autosave', async ({ page }) => {
  await openApp(page, { link: '/memo' });
  await getButton(page, 'New memo').tap();
  const body = page.getByLabel('Text', { exact: true });
  await body.focus();
  const session = await page.context().newCDPSession(page);
  await session.send('Input.imeSetComposition', {
    text: 'かいぎ',
    selectionStart: 3,
    selectionEnd: 3,
  });
  await page.getByText(/Jan 8, 2027/).waitFor();
  await session.send('Input.insertText', { text: '会議' });
  await expect(body).toHaveValue('会議');
});
