import { buildCells, evaluateToText } from '../../support/sheetEngine';

const CELLS = buildCells([
  ['10', 'pen', '1', "'5"],
  ['20', 'Pencil', '2', 'TRUE'],
  ['30', 'ink', '', '=""'],
  ['40', 'a*b', '4', '=1/0'],
]);

describe('precedence follows Excel', () => {
  test.each([
    ['=1+2*3^2', '19'],
    ['=2*3+4*5-6/2', '23'],
    ['=2^-2', '0.25'],
    ['=1--1', '2'],
    ['=200%%', '0.02'],
    ['=1+2&3=33', 'FALSE'],
    ['=1<2=TRUE', 'TRUE'],
  ])('%s is %j', (formula, expected) => {
    expect(evaluateToText(formula, CELLS)).toBe(expected);
  });
});

describe('operands are coerced as in Excel', () => {
  test.each([
    ['=C3', '0'],
    ['=C3+1', '1'],
    ['=C3&"x"', 'x'],
    ['=D1*2', '10'],
    ['=D2+1', '2'],
    ['=D3+1', '#VALUE'],
    ['="¥1,200"+1', '1201'],
    ['="2027/1/9"-"2027/1/8"', '1'],
    ['=--TRUE', '1'],
    ['=+B1', 'pen'],
    ['=TRUE&1/4', 'TRUE0.25'],
  ])('%s is %j', (formula, expected) => {
    expect(evaluateToText(formula, CELLS)).toBe(expected);
  });
});

describe('comparison ignores case and orders numbers, text, then Booleans', () => {
  test.each([
    ['="PEN"=B1', 'TRUE'],
    ['="a"<"B"', 'TRUE'],
    ['=D1=5', 'FALSE'],
    ['=999<"1"', 'TRUE'],
    ['="z"<FALSE', 'TRUE'],
    ['=C3=0', 'TRUE'],
    ['=C3=FALSE', 'TRUE'],
    ['=D4=1', '#DIV/0'],
  ])('%s is %j', (formula, expected) => {
    expect(evaluateToText(formula, CELLS)).toBe(expected);
  });
});

describe('division leaves no visible residue', () => {
  test.each([
    ['=1/7+1/7+1/7+1/7+1/7+1/7+1/7-1', '0'],
    ['=1000/3-333-1/3', '0'],
    ['=INT(10/3*3)', '10'],
    ['=MOD(1/3*3,1)', '0'],
    ['=CEILING(2/3*3,1)', '2'],
    ['=SQRT(2)^2=2', 'TRUE'],
    ['=1000^(1/3)=10', 'TRUE'],
    ['=(2^(1/3))^3', '2'],
    ['=(-2)^(1/3*3)', '-2'],
    ['=8^(2/3)=4', 'TRUE'],
    ['=INT(1070/1.07)', '1000'],
    ['=1080/1.08-1000', '0'],
    ['=ROUND(0.45/0.3,0)', '2'],
    ['=1/0.003', '333.333333333333'],
    ['=ROUNDDOWN(("2027/1/8 9:01"-"2027/1/8 9:00")*1440,0)', '1'],
  ])('%s is %j', (formula, expected) => {
    expect(evaluateToText(formula, CELLS)).toBe(expected);
  });
});

describe('very large and very small numbers', () => {
  test.each([
    ['=0+1E-30', '1E-30'],
    ['=1E15+1-1E15', '1'],
    ['=1E308', '1E+308'],
    ['=1E308*2', '#NUM'],
    ['=1E999', '#NUM'],
    ['=1E-308/1E10', '0'],
    ['=2^1E300', '#NUM'],
    ['=0.5^1E300', '0'],
    ['=SQRT(0)', '0'],
    ['=1E300^1.5', '#NUM'],
    ['=0^0', '#NUM'],
    ['=0^-1', '#DIV/0'],
    ['=(-8)^0.5', '#NUM'],
  ])('%s is %j', (formula, expected) => {
    expect(evaluateToText(formula, CELLS)).toBe(expected);
  });
});

describe('operators and functions apply to each element of a range', () => {
  test.each([
    ['=SUMPRODUCT((A1:A4>15)*C1:C4)', '6'],
    ['=SUMPRODUCT(--(B:B="pen"),A:A)', '10'],
    ['=SUMPRODUCT(LEN(B1:B4))', '15'],
    ['=SUMPRODUCT(1/COUNTIF(B1:B4,B1:B4))', '4'],
    ['=SUM(IF(A1:A4>25,A1:A4))', '70'],
    ['=SUM(IFERROR(A1:A4/C1:C4,0))', '30'],
    ['=SUM(A1:A2*{1,10})', '330'],
    ['=SUM(LARGE(A:A,{1,2}))', '70'],
    ['=SUM(IF(TRUE,5,A1:A4))', '5'],
    ['=SUM(A1:A4*C1:C2)', '#N/A'],
    ['=A1:A4', '#VALUE'],
    ['=A1:A1', '10'],
  ])('%s is %j', (formula, expected) => {
    expect(evaluateToText(formula, CELLS)).toBe(expected);
  });
});

describe('symbols that phone keyboards type', () => {
  test.each([
    ['=A1≧10', 'TRUE'],
    ['=A1≤9', 'FALSE'],
    ['=A1≠10', 'FALSE'],
    ['=SUM(A1、A2)', '30'],
    ['=SUMPRODUCT(—(A1:A4>15))', '3'],
    ['=—A1', '#ERROR'],
    ['=A2—(A1)', '#ERROR'],
  ])('%s is %j', (formula, expected) => {
    expect(evaluateToText(formula, CELLS)).toBe(expected);
  });
});
