import { buildCells, evaluateToText } from '../../support/sheetEngine';

const CELLS = buildCells([
  ['10', 'pen', '100'],
  ['20', 'pencil', '200'],
  ['20', 'ink', ''],
  ['40', 'ruler', '400'],
]);

describe('VLOOKUP', () => {
  test.each([
    ['=VLOOKUP(25,A:B,2)', 'ink'],
    ['=VLOOKUP(20,A:B,2)', 'ink'],
    ['=VLOOKUP(20,A:B,2,FALSE)', 'pencil'],
    ['=VLOOKUP(25,A:B,2,)', '#N/A'],
    ['=VLOOKUP(5,A:B,2)', '#N/A'],
    ['=VLOOKUP("20",A:B,2,0)', '#N/A'],
    ['=VLOOKUP(D1,A:B,2,0)', '#N/A'],
    ['=VLOOKUP("R*",B:C,2,0)', '400'],
    ['=VLOOKUP("ink",B:C,2,0)', '0'],
    ['=VLOOKUP("ink",B:C,2,0)&""', ''],
    ['=VLOOKUP(10,A:B,3,0)', '#REF'],
    ['=VLOOKUP(10,A:B,0,0)', '#VALUE'],
    ['=VLOOKUP(75,{0,"C";60,"B";80,"A"},2)', 'B'],
  ])('%s is %j', (formula, expected) => {
    expect(evaluateToText(formula, CELLS)).toBe(expected);
  });
});

describe('XLOOKUP', () => {
  test.each([
    ['=XLOOKUP(25,A:A,B:B)', '#N/A'],
    ['=XLOOKUP(25,A:A,B:B,"none")', 'none'],
    ['=XLOOKUP(25,A:A,B:B,,-1)', 'pencil'],
    ['=XLOOKUP(25,A:A,B:B,,1)', 'ruler'],
    ['=XLOOKUP(20,A:A,B:B,,,-1)', 'ink'],
    ['=XLOOKUP("r*",B:B,C:C)', '#N/A'],
    ['=XLOOKUP("r*",B:B,C:C,,2)', '400'],
    ['=XLOOKUP("pencil",A2:C2,A4:C4)', 'ruler'],
    ['=SUM(XLOOKUP("pen",B1:B4,A1:C4))', '110'],
    ['=XLOOKUP(10,A1:A4,B1:B3)', '#VALUE'],
    ['=XLOOKUP(10,A:A,B:B,,5)', '#VALUE'],
  ])('%s is %j', (formula, expected) => {
    expect(evaluateToText(formula, CELLS)).toBe(expected);
  });
});

describe('INDEX and MATCH', () => {
  test.each([
    ['=INDEX(A2:C2,3)', '200'],
    ['=SUM(INDEX(A1:C4,0,3))', '700'],
    ['=SUM(INDEX(A1:C4,2,))', '220'],
    ['=INDEX(A1:C4,5,1)', '#REF'],
    ['=INDEX(A1:C4,-1,1)', '#VALUE'],
    ['=MATCH(25,{40,30,20},-1)', '2'],
    ['=MATCH(1E99,C:C)', '4'],
    ['=MATCH(10,A1:C4,0)', '#N/A'],
    ['=MATCH(1,(A1:A4=20)*(B1:B4="ink"),0)', '3'],
  ])('%s is %j', (formula, expected) => {
    expect(evaluateToText(formula, CELLS)).toBe(expected);
  });
});
