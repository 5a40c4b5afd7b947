import {
  closeParentheses,
  deleteBackward,
  insertOperator,
} from '../../../../src/domain/sheet/editing/draft';
import {
  findOpenCall,
  insertFunction,
  suggestFunctions,
} from '../../../../src/domain/sheet/editing/draftFunctions';
import {
  insertReference,
  isOperandExpected,
  listColoredReferences,
  toggleAbsoluteReference,
} from '../../../../src/domain/sheet/editing/draftReferences';
import { parseRange } from '../../../../src/domain/sheet/editing/ranges';

/** In these tests `|` marks the caret. */
function parseDraft(notation) {
  const caret = notation.indexOf('|');
  return { text: notation.replace('|', ''), start: caret, end: caret };
}

test.each([
  ['12|', '=12*|'],
  ['=A1|+1', '=A1*|+1'],
  ['pen|', 'pen*|'],
])('the multiply key turns %s into %s', (draft, expected) => {
  expect(insertOperator(parseDraft(draft), '*')).toEqual(parseDraft(expected));
});

test.each([
  ['12|3', '1|3'],
  ['=1+A1:B2|', '=1+|'],
  ['=1+SUM(|', '=1+|'],
  ['a🍵|', 'a|'],
  ['|1', '|1'],
])('backspace turns %s into %s', (draft, expected) => {
  expect(deleteBackward(parseDraft(draft))).toEqual(parseDraft(expected));
});

test.each([
  ['=ROUND(SUM(A1:A2', '=ROUND(SUM(A1:A2))'],
  ['=LEN("("', '=LEN("(")'],
  ['=LEN("open', '=LEN("open'],
  ['=1)', '=1)'],
  ['(note', '(note'],
])('closeParentheses turns %s into %s', (text, expected) => {
  expect(closeParentheses(text)).toBe(expected);
});

test.each([
  ['=|', true],
  ['=SUM(A1,|', true],
  ['=A1:|', true],
  ['=SUM(A1)|', false],
  ['=8%|', false],
  ['="a+|', false],
  ['1+|', false],
])('isOperandExpected at %s returns %s', (draft, expected) => {
  expect(isOperandExpected(parseDraft(draft))).toBe(expected);
});

test.each([
  ['=SUM(|)', 'B2:B5', '=SUM(B2:B5|)'],
  ['=1+A1|', 'B2', '=1+B2|'],
  ['=SUM(A1:|', 'A4', '=SUM(A1:A4|'],
  ['=SUM(|', 'B1:B100', '=SUM(B:B|'],
])('at %s, picking %s gives %s', (draft, range, expected) => {
  expect(insertReference(parseDraft(draft), parseRange(range))).toEqual(
    parseDraft(expected),
  );
});

test.each([
  ['=A1|', '=$A$1|'],
  ['=$A$1|', '=A$1|'],
  ['=A$1|', '=$A1|'],
  ['=$A1|', '=A1|'],
  ['=A|1:B2+1', '=$A$1:$B$2|+1'],
  ['=A:B|', '=$A:$B|'],
  ['|', '$|'],
])('the dollar key turns %s into %s', (draft, expected) => {
  expect(toggleAbsoluteReference(parseDraft(draft))).toEqual(
    parseDraft(expected),
  );
});

test('references to the same cell share a colour', () => {
  expect(
    listColoredReferences('=A1+B1+$a$1', 4).map(span => span.colorIndex),
  ).toEqual([0, 1, 0]);
});

test('suggestions complete a prefix', () => {
  expect(suggestFunctions('RO')).toEqual(['ROUND', 'ROUNDUP', 'ROUNDDOWN']);
});

test.each([
  ['|', 'ROUND', '=ROUND(|'],
  ['=1+ro|', 'ROUND', '=1+ROUND(|'],
  ['2.5|', 'ROUND', '=ROUND(2.5|'],
  ['=A1/3|', 'ROUND', '=ROUND(A1/3|'],
  ['=|', 'TODAY', '=TODAY()|'],
])('at %s, choosing %s gives %s', (draft, name, expected) => {
  expect(insertFunction(parseDraft(draft), name)).toEqual(parseDraft(expected));
});

test.each([
  ['=IF(A1>0,|', { name: 'IF', argumentIndex: 1 }],
  ['=IF(A1,SUM(1,2),(|', { name: 'IF', argumentIndex: 2 }],
  ['=IF(A1,len("a,b"|', { name: 'LEN', argumentIndex: 0 }],
  ['=SUM(1)|', undefined],
])('the open call at %s is %j', (draft, expected) => {
  expect(findOpenCall(parseDraft(draft))).toEqual(expected);
});
