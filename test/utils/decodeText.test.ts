import { decodeText } from '../../src/utils/decodeText';

function decodeHex(hex) {
  return decodeText(Uint8Array.from(Buffer.from(hex, 'hex')));
}

test.each([
  ['ASCII', '70656e2c31', 'pen,1'],
  ['UTF-8', 'e59381e5908d2ce3838ee383bce38388', '品名,ノート'],
  ['UTF-8 with a BOM', 'efbbbfe59381e5908d2ce3838ee383bce38388', '品名,ノート'],
  ['UTF-16LE', 'fffec1540d542c00ce30fc30c830', '品名,ノート'],
  ['UTF-16BE', 'feff54c1540d002c30ce30fc30c8', '品名,ノート'],
  [
    'UTF-16 without a BOM',
    '6900740065006d002c0070007200690063006500',
    'item,price',
  ],
  ['CP932', '956996bc2c836d815b83678740', '品名,ノート①'],
  ['EUC-JP', 'c9caccbe2ca5cea1bca5c8', '品名,ノート'],
  ['Windows-1252', '436166e9206372e86d652c352080', 'Café crème,5 €'],
  ['text that starts like a bitmap', '424d492c3232', 'BMI,22'],
  ['a log with a colour code', '1b5b33326d6f6b', '\u001b[32mok'],
  ['an empty file', '', ''],
])('decodeText reads %s', (_, hex, expected) => {
  expect(decodeHex(hex)).toBe(expected);
});

test('decodeText returns undefined for a PNG image', () => {
  expect(decodeHex('89504e470d0a1a0a0000000d49484452')).toBeUndefined();
});

test.each([300_000, 3_000_000])(
  'decodeText reads CP932 that follows %d ASCII bytes',
  byteCount => {
    const text = decodeHex(
      `${'61620a'.repeat(byteCount / 3)}956996bc2c836d815b83678740`,
    );
    expect(text.slice(-10)).toBe('ab\n品名,ノート①');
  },
);

test('decodeText reads UTF-16 without a BOM that starts with 2 MB of Latin letters', () => {
  const bytes = Buffer.from(
    'ab\n'.repeat(350_000) + '名前,ノート\n'.repeat(100_000),
    'utf16le',
  );
  expect(decodeText(Uint8Array.from(bytes)).slice(-7)).toBe('名前,ノート\n');
});

test('decodeText reads Windows-1252 whose only accent is its last byte', () => {
  const text = `${'2027-01-08 INFO ok 123\n'.repeat(300)}Le café`;
  expect(decodeText(Uint8Array.from(Buffer.from(text, 'latin1')))).toBe(text);
});
