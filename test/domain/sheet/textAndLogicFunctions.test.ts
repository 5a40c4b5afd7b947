import { buildCells, evaluateToText } from '../../support/sheetEngine';

const CELLS = buildCells([
  ['10', 'pen', '1', "'5"],
  ['20', 'Pencil', '2', 'TRUE'],
  ['30', 'ink', '', '=""'],
  ['40', 'a*b', '4', '=1/0'],
]);

describe('logic', () => {
  test.each([
    ['=IF(TRUE,,2)', '0'],
    ['=IF(FALSE,1,)', '0'],
    ['=IF(C3,1,2)', '2'],
    ['=IF("true",1,2)', '1'],
    ['=IF(B1,1,2)', '#VALUE'],
    ['=IF(TRUE(),1,1/0)', '1'],
    ['=IFS(TRUE,1,1/0,2)', '1'],
    ['=IFERROR(#REF+1,"gone")', 'gone'],
    ['=AND(A1:C4)', 'TRUE'],
    ['=OR(B1:B4)', '#VALUE'],
    ['=OR(TRUE,D4)', '#DIV/0'],
    ['=ISBLANK(D3)', 'FALSE'],
    ['=ISBLANK(INDEX(C1:C4,3))', 'TRUE'],
    ['=ISNUMBER(D1)', 'FALSE'],
  ])('%s is %j', (formula, expected) => {
    expect(evaluateToText(formula, CELLS)).toBe(expected);
  });
});

describe('text', () => {
  test.each([
    ['=LEN("𠮷野家")', '3'],
    ['=LEFT("🍣🍵")', '🍣'],
    ['=LEFT(1234,2)', '12'],
    ['=LEFT("pen",-1)', '#VALUE'],
    ['=RIGHT("pen",0)', ''],
    ['=MID("pen",0,1)', '#VALUE'],
    ['=MID("pen",2,1E99)', 'en'],
    ['=TRIM("  a   b ")', 'a b'],
    ['=CONCAT(A1:B2)', '10pen20Pencil'],
    ['=TEXTJOIN("-",,C1:C4)', '1-2-4'],
    ['=TEXTJOIN(",",TRUE,IF(A1:A4>25,B1:B4,""))', 'ink,a*b'],
    ['=SUBSTITUTE("banana","a","$&")', 'b$&n$&n$&'],
    ['=SUBSTITUTE("banana","a","o",2)', 'banona'],
    ['=SUBSTITUTE("banana","","o")', 'banana'],
    ['=SUBSTITUTE("banana","a","o",0)', '#VALUE'],
    ['=FIND("a","banana",3)', '4'],
    ['=FIND("A","banana")', '#VALUE'],
    ['=FIND("","pen")', '1'],
    ['=FIND("p","pen",0)', '#VALUE'],
    ['=VALUE("007")', '7'],
    ['=VALUE("12:00")', '0.5'],
    ['=VALUE("")', '#VALUE'],
  ])('%s is %j', (formula, expected) => {
    expect(evaluateToText(formula, CELLS)).toBe(expected);
  });
});
