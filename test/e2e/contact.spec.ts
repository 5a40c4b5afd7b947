import { expect, test } from '@playwright/test';
import { dragFinger, getButton, getCenter, openApp } from './support/phone';
import { VIEWPORTS } from './support/scenes';

function getIndexTitle(page, title) {
  return page.getByRole('slider').getByText(title, { exact: true });
}

/** The distance from the top of the list to a section's header. */
async function getHeaderOffset(page, title) {
  const header = await page
    .getByRole('heading', { name: title, exact: true })
    .boundingBox();
  const list = await page.getByTestId('contact-list').boundingBox();
  return header.y - list.y;
}

test('a tap on the index scrolls 3,000 contacts exactly to the section', async ({
  page,
}) => {
  await openApp(page, { link: '/contact', sample: 'large' });
  await getIndexTitle(page, 'W').tap();
  await expect.poll(() => getHeaderOffset(page, 'W')).toBe(0);
});

test('a drag on the index ends at the section under the finger', async ({
  page,
}) => {
  await openApp(page, { link: '/contact', sample: '1' });
  await dragFinger(
    page,
    await getCenter(getIndexTitle(page, 'C')),
    await getCenter(getIndexTitle(page, 'T')),
  );
  await expect.poll(() => getHeaderOffset(page, 'T')).toBe(0);
});

test('in landscape the index fits between the search bar and the add button', async ({
  page,
}) => {
  await page.setViewportSize(VIEWPORTS.landscape);
  await openApp(page, { link: '/contact', sample: '1' });
  const index = await page.getByRole('slider').boundingBox();
  const searchBar = await page.getByRole('searchbox').boundingBox();
  const addButton = await getButton(page, 'New contact').boundingBox();
  expect(index.y).toBeGreaterThan(searchBar.y + searchBar.height);
  expect(index.y + index.height).toBeLessThan(addButton.y);
});

test('removing a phone row keeps the text of the next row', async ({
  page,
}) => {
  await openApp(page, { link: '/contact' });
  await getButton(page, 'New contact').tap();
  const firstPhone = page.getByLabel('Phone number 1', { exact: true });
  await firstPhone.fill('110');
  await getButton(page, 'Add phone number').tap();
  await page.getByLabel('Phone number 2', { exact: true }).fill('119');
  await getButton(page, 'Remove phone number 1').tap();
  await expect(firstPhone).toHaveValue('119');
});

test('the focused note stays in view when the screen shrinks above a keyboard', async ({
  page,
}) => {
  await openApp(page, { link: '/contact' });
  await getButton(page, 'New contact').tap();
  const note = page.getByLabel('Note', { exact: true });
  await note.tap();
  await page.setViewportSize({ ...VIEWPORTS.phone, height: 480 });
  await expect(note).toBeInViewport({ ratio: 1 });
});
