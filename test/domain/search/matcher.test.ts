import { createRecordFilter } from '../../../src/domain/search/matcher';

function isMatch(text, query) {
  return (
    createRecordFilter(record => record.text)([{ text }], query).length === 1
  );
}

test.each([
  ['資料', '明日のミーティング資料'],
  ['みーてぃんぐ', '明日のミーティング資料'],
  ['ﾐｰﾃｨﾝｸﾞ', '明日のミーティング資料'],
  ['資料　明日', '明日のミーティング資料'],
  ['ＢＵＤＧＥＴ', 'Budget first'],
  ['山田太郎', '山田　太郎'],
  ['やまだたろう', 'ヤマダ タロウ'],
  ['elodie', 'Élodie'],
  ['café', 'Cafe'],
  ['nguyen', 'Nguyễn'],
  ['  ', 'Budget first'],
  ['09012345678', '090-1234-5678'],
  ['090-1234-5678', '09012345678'],
  ['０９０ー１２３４', '090 1234 5678'],
  ['0312', '(03) 1234-5678'],
  ['(03) 1234', '03-1234-5678'],
  ['+8190', '+81 90-1234-5678'],
])('"%s" finds "%s"', (query, text) => {
  expect(isMatch(text, query)).toBe(true);
});

test.each([
  ['budget lunch', 'Budget first'],
  ['b.dget', 'Budget first'],
  ['budgetfirst', 'Budget first'],
  ['かとう', 'がとう'],
  ['12', '1 2'],
  ['56780901', '03-1234-5678\n090-1234-5678'],
  ['-', '09012345678'],
  ['a090', '090-1234-5678'],
])('%j does not find %j', (query, text) => {
  expect(isMatch(text, query)).toBe(false);
});

test('a second search does not read the text of a record again', () => {
  const getText = jest.fn(record => record.text);
  const filterRecords = createRecordFilter(getText);
  const records = [{ text: 'Budget' }];
  filterRecords(records, 'b');
  filterRecords(records, 'bu');
  expect(getText).toHaveBeenCalledTimes(1);
});
