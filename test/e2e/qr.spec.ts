import { expect, test } from '@playwright/test';
import { getButton, openApp } from './support/phone';

const CONTENTS = {
  'plain text': 'hello desk',
  'Japanese text': '火曜14時、会議室４Ｂ 📎',
  'the longest text': 'あ'.repeat(777),
};

// The code must stay black on white here too.
test.use({ colorScheme: 'dark' });

for (const [name, content] of Object.entries(CONTENTS)) {
  test(`acceptance 9: ${name} is decoded from the saved image`, async ({
    page,
  }) => {
    await openApp(page, { link: '/qr' });
    await page.getByRole('tab', { name: 'Create' }).tap();
    await page.getByLabel('Text or link').fill(content);
    await getButton(page, 'Save to photos').tap();
    await getButton(page, 'Saved').waitFor();

    await page.getByRole('tab', { name: 'Scan' }).tap();
    await getButton(page, 'Start scanning').tap();
    await expect(page.getByText(content, { exact: true })).toBeVisible();

    await getButton(page, 'Close').tap();
    await page.getByRole('tab', { name: 'History' }).tap();
    await expect(page.getByText(/^(Scanned|Created) ·/)).toHaveText([
      /Scanned/,
      /Created/,
    ]);
  });
}
