import { buildCells, evaluateToText } from '../../support/sheetEngine';

const CELLS = buildCells([
  ['2027/1/8'],
  ['2027/1/11'],
  ['2027/1/11'],
  ['2027/1/16'],
]);

describe('dates', () => {
  test.each([
    ['=DATE(2027,1,8)', '46395'],
    ['=TODAY()=A1', 'TRUE'],
    ['=DATE(2026,13,8)=A1', 'TRUE'],
    ['=DAY(DATE(2028,3,0))', '29'],
    ['=YEAR(DATE(27,1,1))', '1927'],
    ['=DATE(10000,1,1)', '#NUM'],
    ['=DATE(2027,1E99,1)', '#NUM'],
    ['=MONTH("2027-03-09")', '3'],
    ['=YEAR(-1)', '#NUM'],
    ['=YEAR(B1)&"/"&MONTH(B1)&"/"&DAY(B1)', '1899/12/30'],
    ['=WEEKDAY(A1,3)', '4'],
    ['=WEEKDAY(A1,15)', '1'],
    ['=WEEKDAY(A1,4)', '#NUM'],
    ['=DAY(EDATE("2027/1/31",1))', '28'],
    ['=EDATE(A1,1E9)', '#NUM'],
    ['=DAYS("2027/1/9 1:00","2027/1/8 23:00")', '1'],
  ])('%s is %j', (formula, expected) => {
    expect(evaluateToText(formula, CELLS)).toBe(expected);
  });
});

describe('working days', () => {
  test.each([
    ['=NETWORKDAYS(A1,A1)', '1'],
    ['=NETWORKDAYS(A4,A1)', '-6'],
    ['=NETWORKDAYS(A1,A4,A2:A9)', '5'],
    ['=NETWORKDAYS("2000/1/1","9999/12/31")', '2087100'],
  ])('%s is %j', (formula, expected) => {
    expect(evaluateToText(formula, CELLS)).toBe(expected);
  });
});

describe('times', () => {
  test.each([
    ['=TIME(30,0,0)', '0.25'],
    ['=TIME(1,-30,0)*24', '0.5'],
    ['=TIME(-1,0,0)', '#NUM'],
    ['=HOUR("2027/1/8 17:45")', '17'],
    ['=MINUTE("17:20"-"9:00")', '20'],
    ['=HOUR(-0.5)', '#NUM'],
  ])('%s is %j', (formula, expected) => {
    expect(evaluateToText(formula, CELLS)).toBe(expected);
  });
});
