import { expect, test } from '@playwright/test';
import { getButton } from './support/phone';
import {
  dragAcrossCells,
  getCell,
  openNewSheet,
  tapButtons,
  tapCell,
} from './support/sheet';

test.slow();

test.beforeEach(async ({ page }) => {
  await openNewSheet(page);
  await tapCell(page, 'A1');
});

/** Types down a column with the system keyboard. */
async function enterLabels(page, labels) {
  await getButton(page, 'Text keyboard').tap();
  for (const label of labels) {
    await page.getByLabel('Cell content').pressSequentially(label);
    await page.keyboard.press('Enter');
  }
  await getButton(page, 'Number keypad').tap();
}

async function enterNumbers(page, numbers, nextKey = 'Enter') {
  for (const number of numbers) {
    await tapButtons(page, [...number, nextKey]);
  }
}

async function fillDown(page) {
  await tapButtons(page, ['Fill', /Fill down/]);
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('an expense split is built by touch', async ({ page }) => {
  await enterLabels(page, ['Aiko', 'Ben', 'Chie']);
  await tapCell(page, 'B1');
  await enterNumbers(page, ['4800', '1200', '3000']);
  await tapButtons(page, ['SUM', 'Enter']);

  await tapCell(page, 'C1');
  await tapButtons(page, '=');
  await tapCell(page, 'B4');
  await tapButtons(page, ['Lock the reference with $', ...'÷3−']);
  await tapCell(page, 'B1');
  await tapButtons(page, ['Done']);
  await fillDown(page);

  await expect(page.getByLabel(/^C[1-3],/)).toHaveText(['-1800', '1800', '0']);
});

test('a timesheet is built by touch', async ({ page }) => {
  await enterNumbers(page, ['2027/1/4', '9:00', '18:30'], 'Next column');
  await tapButtons(page, '=');
  await tapCell(page, 'C1');
  await tapButtons(page, '−');
  await tapCell(page, 'B1');
  await tapButtons(page, ['Done']);

  await dragAcrossCells(page, 'A1', 'D5');
  await fillDown(page);
  await tapCell(page, 'D6');
  await tapButtons(page, ['Edit D6', 'SUM', 'Done']);

  await expect(page.getByLabel(/^(A5|D5|D6),/)).toHaveText([
    '2027/1/8',
    '9:30',
    '47:30',
  ]);
});

test('a price list with VLOOKUP is built by touch', async ({ page }) => {
  await enterLabels(page, ['Pen', 'Ink', 'Pad', '', 'Ink']);
  await tapCell(page, 'B1');
  await enterNumbers(page, ['165', '420', '380']);

  await tapCell(page, 'B5');
  await tapButtons(page, ['VLOOKUP']);
  await tapCell(page, 'A5');
  await tapButtons(page, ',');
  await dragAcrossCells(page, 'A1', 'B3');
  await expect(page.getByLabel('Cell content')).toHaveValue(
    '=VLOOKUP(A5,A1:B3',
  );
  await tapButtons(page, [...',2,0', 'Enter']);

  await expect(getCell(page, 'B5')).toHaveText('420');
});
