import { screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import {
  finishAnimations,
  pressButton,
  runAccessibilityAction,
} from '../../support/app';
import { openFile } from '../../support/file';

test.each([
  ['Shift_JIS', '956996bc2c836d815b83678740', '品名,ノート①'],
  ['no bytes', '', 'This file is empty'],
  [
    'binary data',
    '89504e470d0a1a0a0000000d49484452',
    'This kind of file cannot be shown',
  ],
])(
  'a text file of %s shows its text or message',
  async (_, hex, expectedText) => {
    await openFile('a.txt', Buffer.from(hex, 'hex'));
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('a 10 MB line renders only its first blocks', async () => {
  await openFile('a.txt', 'x'.repeat(10_000_000));
  expect(screen.getAllByText(/^xxx/)).toHaveLength(3);
});

test('the next page of a long text continues it', async () => {
  await openFile('a.txt', `${'x'.repeat(49_999)}\nThe end`);
  await pressButton('Next page');
  expect(screen.getByText('The end')).toBeOnTheScreen();
});

test('zooming in enlarges text', async () => {
  await openFile('a.txt', 'Buy ink');
  await pressButton('Zoom in');
  expect(screen.getByText('Buy ink')).toHaveStyle({ fontSize: 18 });
});

test('a failed read can be retried', async () => {
  const { services } = await openFile('a.txt', 'Buy ink', {
    fault: 'readError',
  });
  services.files.setFault('none');
  await pressButton('Try again');
  expect(screen.getByText('Buy ink')).toBeOnTheScreen();
});

test('a file that cannot be shown can be removed from the viewer', async () => {
  await openFile('a.txt', '');
  await pressButton('Remove from Recent');
  await finishAnimations();
  expect(screen.getByText('No files yet')).toBeOnTheScreen();
});

test('an accessibility action zooms an image', async () => {
  jest
    .spyOn(Image, 'getSize')
    .mockImplementation((_, onSize) => onSize(800, 600));
  await openFile('a.png', 'png');
  await runAccessibilityAction(
    screen.getByRole('img', { name: 'a.png, 100%' }),
    'zoomIn',
  );
  expect(screen.getByText('200%')).toBeOnTheScreen();
});

test('an image that cannot be decoded is reported as damaged', async () => {
  jest
    .spyOn(Image, 'getSize')
    .mockImplementation((_uri, _onSize, onError) => onError());
  await openFile('a.png', 'png');
  expect(screen.getByText('This file is damaged')).toBeOnTheScreen();
});
