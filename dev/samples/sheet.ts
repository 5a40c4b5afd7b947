import { range } from 'es-toolkit';
import moment from 'moment';
import {
  COLUMN_COUNT,
  formatCellRef,
  ROW_COUNT,
} from '../../src/domain/formula/grid';
import {
  EMPTY_CONTENT,
  isTextInput,
  writeCells,
  type SheetContent,
} from '../../src/domain/sheet/editing/content';
import type { SampleContext } from './sampleContext';

/** Each row is its cells joined by `|`. */
type SampleSheet = Partial<SheetContent> & {
  name: string;
  rows: string[];
  boldRowNumbers: number[];
};

type Translate = (english: string, japanese: string) => string;

function buildSupplies(translate: Translate): SampleSheet {
  return {
    name: translate('Supplies', '備品の注文'),
    rows: [
      translate('Item|Qty|Price|Amount', '品名|数量|単価|金額'),
      `${translate('Notebook A5', 'A5ノート')}|4|¥380|=B2*C2`,
      `${translate('Gel pen', 'ゲルペン')}|12|¥165|=B3*C3`,
      `${translate('Sticky notes', 'ふせん')}|6|¥220|=B4*C4`,
      `${translate('Desk mat', 'デスクマット')}|1|¥2,480|=B5*C5`,
      '',
      `${translate('Subtotal', '小計')}|||=SUM(D2:D5)`,
      `${translate('Tax', '消費税')}|10%||=D7*B8`,
      `${translate('Total', '合計')}|||=SUM(D2:D5)*(1+B8)`,
      `${translate('Per person', '1人あたり')}|5||=D9/B10`,
    ],
    boldRowNumbers: [1, 9],
    columnWidths: { A: 112, B: 58, C: 76 },
  };
}

function buildTimesheet(translate: Translate, nowMs: number): SampleSheet {
  const shifts = [
    '9:00|18:00',
    '9:30|18:15',
    '8:45|19:30',
    '9:00|17:45',
    '10:00|18:30',
  ];
  return {
    name: translate('Timesheet', '勤務表'),
    rows: [
      translate('Date|In|Out|Break|Hours', '日付|出勤|退勤|休憩|実働'),
      ...shifts.map((shift, index) => {
        const date = moment(nowMs)
          .isoWeekday(index + 1)
          .format('YYYY/M/D');
        const row = index + 2;
        return `${date}|${shift}|1:00|=C${row}-B${row}-D${row}`;
      }),
      `${translate('Total', '合計')}||||=SUM(E2:E6)`,
    ],
    boldRowNumbers: [1, 7],
    columnWidths: { A: 96, B: 62, C: 62, D: 62, E: 66 },
    frozenRowCount: 1,
  };
}

function buildBudget(translate: Translate): SampleSheet {
  return {
    name: translate(
      'Household budget for the first quarter',
      '1〜3月の家計簿（予算と実績の比較）',
    ),
    rows: [
      translate('Category|Budget|Spent|Left', '費目|予算|実績|残り'),
      `${translate('Food', '食費')}|¥135,000|¥128,400|=B2-C2`,
      `${translate('Utilities', '光熱費')}|¥54,000|¥61,250|=B3-C3`,
      `${translate('Travel', '交通費')}|¥36,000|¥29,880|=B4-C4`,
      `${translate('Books', '書籍')}|¥15,000|¥11,660|=B5-C5`,
      `${translate('Total', '合計')}|=SUM(B2:B5)|=SUM(C2:C5)|=B6-C6`,
      '',
      translate('Heating ran over in February.', '2月は暖房費が予算を超えた。'),
    ],
    boldRowNumbers: [1, 6],
  };
}

/** A full grid in which each cell depends on the one before it. */
function buildProjection(translate: Translate, number: number): SampleSheet {
  const rows = range(ROW_COUNT).map(rowIndex => {
    const formulas = range(COLUMN_COUNT - 1).map(
      columnIndex => `=ROUND(${formatCellRef({ rowIndex, columnIndex })}*1.03)`,
    );
    return [(rowIndex + number) * 100, ...formulas].join('|');
  });
  return {
    name: `${translate('Projection', '試算')} ${number}`,
    rows,
    boldRowNumbers: [],
  };
}

function buildContent({
  rows,
  boldRowNumbers,
  ...layout
}: Omit<SampleSheet, 'name'>): SheetContent {
  const writes = rows.flatMap((row, rowIndex) =>
    row.split('|').map((input, columnIndex) => {
      const isNumberHeading = columnIndex > 0 && isTextInput(input);
      const format = boldRowNumbers.includes(rowIndex + 1)
        ? {
            isBold: true,
            ...(isNumberHeading && { alignment: 'right' as const }),
          }
        : undefined;
      return { position: { rowIndex, columnIndex }, input, format };
    }),
  );
  return writeCells({ ...EMPTY_CONTENT, ...layout }, writes);
}

export function addSheetSamples({
  stores,
  language,
  nowMs,
  scale,
}: SampleContext): void {
  const translate: Translate = (english, japanese) =>
    language === 'ja' ? japanese : english;
  const samples = [
    buildBudget(translate),
    buildTimesheet(translate, nowMs),
    buildSupplies(translate),
  ];
  const projections = range(samples.length * (scale - 1)).map(index =>
    buildProjection(translate, index + 1),
  );
  for (const { name, ...sample } of [...projections, ...samples]) {
    stores.collections.sheets.createRecord({ name, ...buildContent(sample) });
  }
}
