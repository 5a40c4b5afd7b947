import { fireEvent, screen } from '@testing-library/react-native';
import { buildPdf } from '../../../dev/samples/file/documents';
import {
  applyChange,
  enterText,
  finishAnimations,
  pressButton,
  pressControl,
  pressInModal,
} from '../../support/app';
import { openFile } from '../../support/file';

async function openPdf(options) {
  return openFile('50%off.pdf', await buildPdf(12, options));
}

async function goToPage(text) {
  await pressButton('Page 1 of 12');
  await enterText('Page number (1–12)', text);
  await pressInModal('Go');
}

function pressLink(url) {
  return applyChange(() =>
    fireEvent(screen.getByTestId('pdf-page-1'), 'pressLink', url),
  );
}

test('a PDF shows its page count', async () => {
  await openPdf();
  expect(screen.getByText('1 / 12')).toBeOnTheScreen();
});

test.each(['7', '７'])('going to page %s shows page 7', async text => {
  await openPdf();
  await goToPage(text);
  expect(screen.getByTestId('pdf-page-7')).toBeOnTheScreen();
});

test.each(['', '13', '1.5', 'a'])('page number "%s" is refused', async text => {
  await openPdf();
  await goToPage(text);
  expect(screen.getByText('Enter a number from 1 to 12.')).toBeOnTheScreen();
});

test('a PDF reopens at the last page shown', async () => {
  await openPdf();
  await pressButton('Next page');
  await pressButton('Back');
  await finishAnimations();
  await pressButton(/PDF · /);
  await finishAnimations();
  expect(screen.getByTestId('pdf-page-2')).toBeOnTheScreen();
});

test('zooming keeps the page', async () => {
  await openPdf();
  await pressButton('Next page');
  await pressControl('switch', 'Zoom in');
  expect(screen.getByTestId('pdf-page-2')).toBeOnTheScreen();
});

test('a damaged PDF says so', async () => {
  await openFile('a.pdf', 'not a PDF');
  expect(screen.getByText('This file is damaged')).toBeOnTheScreen();
});

test('a locked PDF says so', async () => {
  await openPdf({ isLocked: true });
  expect(screen.getByText('This PDF is locked')).toBeOnTheScreen();
});

test.each([
  ['fudebako', '1 / 12'],
  ['wrong', 'That password did not work'],
])('the password "%s" shows "%s"', async (password, expectedText) => {
  await openPdf({ isLocked: true });
  await pressButton('Enter password');
  await enterText('Password', password);
  await pressInModal('Open');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['https://example.com/a', ['https://example.com/a']],
  ['tel:0300000000', []],
  ['file:///documents/a.pdf', []],
  ['fudebako://memo', []],
])('the link %s opens %j', async (url, expectedUrls) => {
  const { services } = await openPdf();
  await pressLink(url);
  expect(services.linking.openedUrls).toEqual(expectedUrls);
});
