import {
  explainCsvRefusal,
  exportCsv,
  importCsv,
} from '../../../src/domain/sheet';
import { buildCells, buildEngine } from '../../support/sheetEngine';

const BOM = '\ufeff';

function importText(text) {
  return importCsv(Uint8Array.from(Buffer.from(text)));
}

function getRefusalMessage(text) {
  try {
    return importText(text);
  } catch (error) {
    return explainCsvRefusal(error);
  }
}

function exportRows(rows, cellFormats) {
  return exportCsv(buildEngine(buildCells(rows)), cellFormats);
}

describe('importCsv', () => {
  test.each([
    ['a BOM and CRLF', `${BOM}item,price\r\npen,1.5\r\n`],
    ['mixed line ends', 'item,price\rpen,1.5\r\n\n'],
    ['tabs', 'item\tprice\npen\t1.5'],
    ['tabs and decimal commas', 'item\tprice\npen\t1,5'],
    ['semicolons and decimal commas', 'item;price\npen;1,5'],
    ['semicolons and decimal points', 'item;price\npen;1.5'],
    ['quoted decimal commas', 'item,price\npen,"1,5"'],
    ['a space after each comma', 'item, price\npen, "1.5"'],
    ['a space before unquoted fields only', 'item, price\npen,"1.5"'],
    ['a sep= line', 'sep=|\nitem|price\npen|1.5'],
    [
      'empty cells past the grid',
      `item,price${','.repeat(40)}\npen,1.5${'\n,'.repeat(200)}`,
    ],
  ])('reads a file with %s', (_, text) => {
    expect(importText(text)).toEqual({
      A1: 'item',
      B1: 'price',
      A2: 'pen',
      B2: '1.5',
    });
  });

  test('keeps a title and an empty row above the header', () => {
    expect(importText('Costs, January\n\nitem;price\npen;1,5')).toEqual({
      A1: 'Costs, January',
      A3: 'item',
      B3: 'price',
      A4: 'pen',
      B4: '1.5',
    });
  });

  test('keeps delimiters, quotes and line breaks inside a quoted field', () => {
    expect(importText('"a;b, ""c""\r\nd",1')).toEqual({
      A1: 'a;b, "c"\nd',
      B1: '1',
    });
  });

  test.each([
    ['x;1.234,56', '1,234.56'],
    ['x;1.234\ny;2,5', '1,234'],
    ['x;1.234\ny;2.5', '1.234'],
    ['x,"1,234"', '1,234'],
    ['x;192.168.0.1\ny;2,5', '192.168.0.1'],
    ['x,24.80-', '-24.80'],
    ['x,08/01/2027\ny,19/01/2027', '2027/01/08'],
    ['x,1/8/2027 9:30\ny,1/19/2027', '2027/1/8 9:30'],
    ['x,08.01.2027', '2027/01/08'],
    ['x,1/2/2027', '1/2/2027'],
    ['x,45-12-3456', '45-12-3456'],
    ['x,=1+1', "'=1+1"],
  ])('reads B1 of %j as %s', (text, expected) => {
    expect(importText(text).B1).toBe(expected);
  });

  test('accepts a full grid', () => {
    expect(importText(`${'1,'.repeat(25)}2\n`.repeat(100)).Z100).toBe('2');
  });

  test.each([
    ['no data', '\n,,\n', 'This file has no data.'],
    [
      '101 rows',
      'a,b\n'.repeat(101),
      'This file is 2 × 101 (columns × rows). A sheet holds up to 26 × 100.',
    ],
    [
      '27 columns',
      'a,'.repeat(27),
      'This file is 27 × 1 (columns × rows). A sheet holds up to 26 × 100.',
    ],
    [
      'over 1 MB',
      'a'.repeat(1_200_000),
      'This file holds 1.2 MB. A sheet holds up to 1 MB.',
    ],
    [
      'a long field',
      `a,${'b'.repeat(5001)}`,
      'Cell B1 of this file has 5001 characters. A cell holds up to 5,000.',
    ],
    [
      'an unclosed quote',
      'a,b\n"c,d\ne,f',
      'Row 2 of this file has a quotation mark (") without its pair.',
    ],
    [
      'the ZIP header of a workbook',
      'PK\x03\x04\x14\0\x06\0\x08\0\0\0!\0[Content_Types].xml',
      'This is not a CSV file. Save it as CSV and try again.',
    ],
  ])('refuses a file with %s', (_, text, expected) => {
    expect(getRefusalMessage(text)).toBe(expected);
  });
});

describe('exportCsv', () => {
  test('writes a BOM and the values of the used area', () => {
    expect(exportRows([['付箋', '', '=1+1'], [], ['a,"b"']])).toBe(
      `${BOM}付箋,,2\r\n,,\r\n"a,""b""",,`,
    );
  });

  test.each([
    ['¥1,200', '1200'],
    ['-2.5', '-2.5'],
    ['8%', '8%'],
    ['1234567890123456', '1234567890123456'],
    ['=TODAY()', '2027-01-08'],
    ['36:00', '36:00'],
    ['=1/0', '#DIV/0'],
  ])('writes %s as %s', (input, expected) => {
    expect(exportRows([[input]])).toBe(BOM + expected);
  });

  test('does not round to the decimal places of the cell format', () => {
    expect(exportRows([['1.234']], { A1: { decimalPlaces: 1 } })).toBe(
      `${BOM}1.234`,
    );
  });

  test.each([
    ["'=1+1", "'=1+1"],
    ['+A1', "'+A1"],
    ['-A1', "'-A1"],
    ['@SUM(A1)', "'@SUM(A1)"],
    [' =1', "' =1"],
    ['a;=1', '"a;=1"'],
  ])('keeps the text %s from running in Excel', (input, expected) => {
    expect(exportRows([[input]])).toBe(BOM + expected);
  });

  test('writes text that imports as the same text', () => {
    const rows = [["'=1+1", '- note', "''=quoted", "''tis", '0600001', 'a\nb']];

    expect(importText(exportRows(rows))).toEqual(buildCells(rows));
  });
});
