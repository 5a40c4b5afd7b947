import {
  escapeInput,
  formatCellValue,
  getDisplayText,
  parseTypedInput,
} from '../../../src/domain/sheet';
import { buildCells, evaluateInput } from '../../support/sheetEngine';

const CELLS = buildCells([
  ['¥500', '2027-01-08', '9:00', '8%', '1,200'],
  ['$5', '2027-02-01', '17:30', '2%', '2.50'],
]);

function evaluateToDisplayText(formula, cells) {
  return getDisplayText(evaluateInput(formula, cells));
}

describe('typed input', () => {
  test.each([
    ['1,200', '1200', '1,200'],
    ['2.50', '2.5', '2.50'],
    ['.5', '0.5', '0.5'],
    ['5.', '5', '5'],
    ['+5', '5', '5'],
    ['1e3', '1000', '1000'],
    ['1234567890123456', '1234567890123460', '1234567890123456'],
    ['￥５００', '500', '¥500'],
    ['-$2.50', '-2.5', '-$2.50'],
    ['(1,200)', '-1200', '-1,200'],
    ['1,500円', '1500', '1,500円'],
    ['8.0%', '0.08', '8.0%'],
    ['2027/1/8', '46395', '2027/1/8'],
    ['2027/01/08', '46395', '2027/01/08'],
    ['2027年1月8日', '46395', '2027年1月8日'],
    ['8 Jan 2027', '46395', '8 Jan 2027'],
    ['January 8, 2027', '46395', 'January 8, 2027'],
    ['2027-01-08 18:00', '46395.75', '2027-01-08 18:00'],
    ['９：００', '0.375', '9:00'],
    ['06:00:00', '0.25', '06:00:00'],
    ['6:00 pm', '0.75', '6:00 PM'],
    ['6pm', '0.75', '6:00 PM'],
    ['18時', '0.75', '18時00分'],
    ['4時30分', '0.1875', '4時30分'],
    ['Jan 8 2027', '46395', 'Jan 8 2027'],
    ['2027/1/8\u300018:00', '46395.75', '2027/1/8 18:00'],
    ['$1.5', '1.5', '$1.50'],
    ['36:00', '1.5', '36:00'],
    ['true', 'TRUE', 'TRUE'],
  ])('%s is %s and shows as %s', (input, expectedValue, expectedText) => {
    const value = parseTypedInput(input);

    expect([formatCellValue(value), getDisplayText(value)]).toEqual([
      expectedValue,
      expectedText,
    ]);
  });

  test.each([
    '0600001',
    '03-0000-0000',
    '+81300000000',
    '1234567890123456789012',
    '1,20',
    '2²',
    '(1)',
    '-',
    '¥',
    '1e999',
    '2027/2/30',
    '2027/13/1',
    '1/2/2027',
    '9:60',
    '13:00 PM',
  ])('%s stays text', input => {
    expect(parseTypedInput(input)).toBe(input);
  });

  test.each(["'123", '’123'])('%s is the text after the apostrophe', input => {
    expect(parseTypedInput(input)).toBe('123');
  });

  test.each(['=1+1', '＝A1', "'tis"])(
    'escaped %s reads back as the same text',
    text => {
      expect(evaluateInput(escapeInput(text))).toBe(text);
    },
  );
});

describe('a formula inherits a format', () => {
  test.each([
    ['=A1*3', '¥1,500'],
    ['=A1*(1+D1)', '¥540'],
    ['=-A1', '-¥500'],
    ['=A1/3', '¥167'],
    ['=A2/2', '$2.50'],
    ['=A1/A1', '1'],
    ['=ROUND(SUM(A1,A1)*D1,0)', '¥80'],
    ['=VLOOKUP(500,A1:B2,2,FALSE)', '2027-01-08'],
    ['=IF(FALSE,A1,C1)', '9:00'],
    ['=COUNT(A1:A2)', '2'],
    ['=TODAY()', '2027/1/8'],
    ['=B1+1', '2027-01-09'],
    ['=EOMONTH(B1,1)', '2027-02-28'],
    ['=MAX(B:B)', '2027-02-01'],
    ['=B1+C1', '2027-01-08 9:00'],
    ['=B2-B1', '24'],
    ['=C2-C1', '8:30'],
    ['=C1-C2', '-8:30'],
    ['=SUM(C:C)', '26:30'],
    ['=MOD(C1-C2,1)', '15:30'],
    ['=(C2-C1)*24', '8.5'],
    ['=(C2-C1)*24*A1', '¥4,250'],
    ['=1200*24*(C2-C1)', '10200'],
    ['=(C2-C1)*0', '0:00'],
    ['=MAX(0,C1-C2)', '0:00'],
    ['=MIN(A1,100)', '¥100'],
    ['=ROUND(A1/3,2)', '¥166.67'],
    ['=ROUND(A2/2,2)', '$2.50'],
    ['="$1.5"*1.08', '$1.62'],
    ['=D1+D2', '10%'],
    ['=D1*50', '4'],
    ['=E1*2', '2,400'],
    ['=E2*1.111', '2.7775'],
  ])('%s is %j', (formula, expected) => {
    expect(evaluateToDisplayText(formula, CELLS)).toBe(expected);
  });
});

describe('a cell format', () => {
  test.each([
    ['1234.5', { type: 'number' }, '1,234.5'],
    ['1234.565', { type: 'number', decimalPlaces: 2 }, '1,234.57'],
    ['-0.001', { decimalPlaces: 2 }, '0.00'],
    ['¥500', { decimalPlaces: 1 }, '¥500.0'],
    ['¥500', { isBold: true }, '¥500'],
    ['¥500', { type: 'number' }, '500'],
    ['1234.5', { type: 'currency' }, '¥1,235'],
    ['1234.5', { type: 'currency', currencySymbol: '$' }, '$1,234.50'],
    ['0.125', { type: 'percent' }, '12.5%'],
    ['46395', { type: 'date' }, '2027/1/8'],
    ['-1', { type: 'date' }, '-1'],
    ['1.75', { type: 'time' }, '18:00'],
    ['1.75', { type: 'duration' }, '42:00'],
    ['1e300', { type: 'duration' }, '1E+300'],
    ['pen', { type: 'currency' }, 'pen'],
  ])('shows %s with %j as %s', (input, cellFormat, expected) => {
    expect(getDisplayText(parseTypedInput(input), cellFormat)).toBe(expected);
  });
});
