import {
  createClip,
  moveCells,
  pasteClip,
  pasteText,
} from '../../../../src/domain/sheet/editing/clipboard';
import { parseRange } from '../../../../src/domain/sheet/editing/ranges';
import { buildContent, createValueGetter } from '../../../support/sheetContent';

function copyRange(content, range) {
  return createClip(content, parseRange(range), createValueGetter(content));
}

function copyAndPaste(content, source, target) {
  return pasteClip(content, parseRange(target), copyRange(content, source));
}

describe('copy and paste', () => {
  test.each([
    ['=C3', '=D5'],
    ['=$C$3', '=$C$3'],
    ['=$C3+C$3', '=$C5+D$3'],
    ['=SUM(C:C)', '=SUM(D:D)'],
    ['=Z1', '=#REF'],
  ])('%s from A1 is %s in B3', (input, expected) => {
    expect(copyAndPaste(buildContent({ A1: input }), 'A1', 'B3').cells.B3).toBe(
      expected,
    );
  });

  test('carries the format', () => {
    const content = buildContent(
      { A1: '1' },
      { cellFormats: { A1: { isBold: true } } },
    );
    expect(copyAndPaste(content, 'A1', 'B1').cellFormats.B1).toEqual({
      isBold: true,
    });
  });

  test('repeats the copied cells over a larger selection', () => {
    const { cells } = copyAndPaste(
      buildContent({ A1: 'a', A2: 'b' }),
      'A1:A2',
      'B1:B4',
    );
    expect(cells).toMatchObject({ B1: 'a', B2: 'b', B3: 'a', B4: 'b' });
  });

  test('refuses to push input off the grid', () => {
    expect(() =>
      copyAndPaste(buildContent({ A2: 'b' }), 'A1:A2', 'A100'),
    ).toThrow('pasteOutsideGrid');
  });

  test('lets the empty cells of a whole column fall off the grid', () => {
    expect(copyAndPaste(buildContent({ A1: 'a' }), 'A:A', 'B2').cells.B2).toBe(
      'a',
    );
  });

  test('gives other apps the shown values, separated by tabs', () => {
    const content = buildContent({
      A1: 'Pen',
      B1: '¥1,200',
      A2: 'two\nlines',
      B2: '=B1*2',
    });
    expect(copyRange(content, 'A:C').text).toBe(
      'Pen\t¥1,200\n"two\nlines"\t¥2,400',
    );
  });

  test('keeps text from running as a formula in other apps', () => {
    expect(copyRange(buildContent({ A1: "'=1+1" }), 'A1').text).toBe("'=1+1");
  });
});

describe('cut and paste', () => {
  test.each([
    ['keeps the references of a moved formula', { A1: '=C1' }, { B2: '=C1' }],
    [
      'redirects references to the moved cell',
      { A1: '1', C1: '=$A$1' },
      { B2: '1', C1: '=$B$2' },
    ],
    [
      'turns a reference to the overwritten cell into #REF',
      { A1: '1', B2: '2', C1: '=B2' },
      { B2: '1', C1: '=#REF' },
    ],
  ])('%s', (_title, cells, expected) => {
    expect(
      moveCells(buildContent(cells), parseRange('B2'), parseRange('A1')).cells,
    ).toEqual(expected);
  });

  test('moves a range onto a part of itself', () => {
    const { cells } = moveCells(
      buildContent({ A1: 'a', A2: 'b' }),
      parseRange('A2'),
      parseRange('A1:A2'),
    );
    expect(cells).toEqual({ A2: 'a', A3: 'b' });
  });
});

describe('pasting text', () => {
  test.each([
    ['a\t1\r\nb\t2\r\n', { B2: 'a', C2: '1', B3: 'b', C3: '2' }],
    ['"two\nlines"\t1,200', { B2: 'two\nlines', C2: '1,200' }],
    ['"Hello" she said\nnext', { B2: '"Hello" she said', B3: 'next' }],
    ['=1+1', { B2: "'=1+1" }],
  ])('reads %j', (text, expected) => {
    expect(pasteText(buildContent(), parseRange('B2'), text).cells).toEqual(
      expected,
    );
  });

  test.each([
    ['a\tb', 'pasteOutsideGrid'],
    ['', 'nothingToPaste'],
  ])('refuses %j in Z1 with %s', (text, reason) => {
    expect(() => pasteText(buildContent(), parseRange('Z1'), text)).toThrow(
      reason,
    );
  });
});
