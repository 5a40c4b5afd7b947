import { buildCells, evaluateToText } from '../../support/sheetEngine';

const CELLS = buildCells([
  ['10', 'pen', '1', "'5"],
  ['20', 'Pencil', '2', 'TRUE'],
  ['30', 'ink', '', '=""'],
  ['40', 'a*b', '4', '=1/0'],
]);

describe('text and Booleans are ignored in a range and coerced as arguments', () => {
  test.each([
    ['=SUM(D1:D3)', '0'],
    ['=SUM(D1)', '0'],
    ['=SUM("5",TRUE)', '6'],
    ['=SUM("pen")', '#VALUE'],
    ['=SUM(D:D)', '#DIV/0'],
    ['=SUM(2:3)', '52'],
    ['=AVERAGE(4,)', '2'],
    ['=AVERAGE(C3,4)', '4'],
    ['=PRODUCT(B1:B4)', '0'],
    ['=COUNT(D1:D4)', '0'],
    ['=COUNT("5",TRUE,"pen",1/0)', '2'],
    ['=COUNTA(D1:D5)', '4'],
    ['=COUNTBLANK(D1:D5)', '2'],
    ['=SUMPRODUCT(A1:A3,D1:D3)', '0'],
    ['=SUMPRODUCT(A1:A3,C1:C4)', '#VALUE'],
  ])('%s is %j', (formula, expected) => {
    expect(evaluateToText(formula, CELLS)).toBe(expected);
  });
});

describe('criteria', () => {
  test.each([
    ['=COUNTIF(B:B,"pen*")', '2'],
    ['=COUNTIF(B:B,"???")', '3'],
    ['=COUNTIF(B:B,"*n")', '1'],
    ['=COUNTIF(B:B,"*~**")', '1'],
    ['=COUNTIF(B:B,"p.n")', '0'],
    ['=COUNTIF(A:B,"*")', '4'],
    ['=COUNTIF(B:B,">m")', '2'],
    ['=COUNTIF(A:A,"＞＝２０")', '3'],
    ['=COUNTIF(C1:D4,"")', '2'],
    ['=COUNTIF(C1:D4,"=")', '1'],
    ['=COUNTIF(C1:C4,"<>")', '3'],
    ['=COUNTIF(C1:C4,"<>1")', '3'],
    ['=COUNTIF(C1:C4,"<3")', '2'],
    ['=COUNTIF(C1:C4,C3)', '0'],
    ['=COUNTIF(D:D,5)', '1'],
    ['=COUNTIF(D:D,TRUE)', '1'],
    ['=COUNTIF(D:D,"#DIV/0!")', '1'],
    ['=SUMIF(B1:B4,"ink",A1)', '30'],
    ['=SUMIF(A1:A4,">25",)', '70'],
    ['=SUMIF(B1:B4,"pen",D1:D4)', '0'],
    ['=SUMIFS(A1:A4,B1:B3,"pen")', '#VALUE'],
    ['=AVERAGEIF(A:A,">99")', '#DIV/0'],
  ])('%s is %j', (formula, expected) => {
    expect(evaluateToText(formula, CELLS)).toBe(expected);
  });
});

describe('rounding', () => {
  test.each([
    ['=ROUND(2.5)', '3'],
    ['=ROUND(1250,-2)', '1300'],
    ['=ROUND(1.25,1.9)', '1.3'],
    ['=ROUND(1.5,1E99)', '1.5'],
    ['=ROUND(1.5,-1E99)', '0'],
    ['=TRUNC(-1.239,2)', '-1.23'],
    ['=INT(-1.5)', '-2'],
    ['=CEILING(-2.5,2)', '-2'],
    ['=CEILING(-2.5,-2)', '-4'],
    ['=CEILING(2.5,-2)', '#NUM'],
    ['=CEILING(2.5,0)', '0'],
    ['=FLOOR(-2.5,2)', '-4'],
    ['=FLOOR(2.5,0)', '#DIV/0'],
    ['=FLOOR("9:45","0:15")*24', '9.75'],
    ['=MOD(7,-3)', '-2'],
    ['=MOD(-5.5,2)', '0.5'],
    ['=MOD(1E300,7)', '1'],
  ])('%s is %j', (formula, expected) => {
    expect(evaluateToText(formula, CELLS)).toBe(expected);
  });
});

describe('payments and statistics', () => {
  test.each([
    ['=PMT(0,10,1000)', '-100'],
    ['=ROUND(PMT(0.08/12,10,10000,0,1),2)', '-1030.16'],
    ['=ROUND(PMT(0.06/12,18*12,0,50000),2)', '-129.08'],
    ['=PMT(0.1,0,1000)', '#NUM'],
    ['=MEDIAN(B1:B4)', '#NUM'],
    ['=STDEV(1)', '#DIV/0'],
    ['=LARGE(A1:A4,5)', '#NUM'],
    ['=SMALL(A1:A4,0)', '#NUM'],
    ['=RANK(25,A1:A4)', '#N/A'],
    ['=RANK(2,{1,2,2,3})', '2'],
  ])('%s is %j', (formula, expected) => {
    expect(evaluateToText(formula, CELLS)).toBe(expected);
  });
});

describe('a range may end outside the grid, but not start there', () => {
  test.each([
    ['=SUM(A2:A1000)', '90'],
    ['=SUM(A2:AZ2)', '22'],
    ['=SUM(A101:A200)', '#REF'],
    ['=SUM(A0:A4)', '#REF'],
  ])('%s is %j', (formula, expected) => {
    expect(evaluateToText(formula, CELLS)).toBe(expected);
  });
});

describe('a criterion joined to a recurring fraction matches that fraction', () => {
  test.each([
    ['=COUNTIF(A1:A2,">="&A1)', '2'],
    ['=COUNTIF(A1:A2,"<>"&A1)', '1'],
    ['=COUNTIF(B1,">"&B1)', '0'],
  ])('%s is %j', (formula, expected) => {
    expect(
      evaluateToText(formula, { A1: '9:20', A2: '10:00', B1: '=1/3' }),
    ).toBe(expected);
  });
});
