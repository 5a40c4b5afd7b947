import { parseProposal } from '../../../src/domain/extraction';

const SOURCE_TEXT = '見本 太郎\nTEL 03-0000-0000\ntaro.mihon@example.com';
const MEMO_JSON = '{"type":"memo","title":"会議","body":"十時から"}';

function parseContact(fields, sourceText = SOURCE_TEXT) {
  const reply = { type: 'contact', name: '見本 太郎', ...fields };
  return parseProposal(JSON.stringify(reply), sourceText);
}

describe('the reply format', () => {
  test.each([
    ['bare', MEMO_JSON],
    ['in a json code fence', `\`\`\`json\n${MEMO_JSON}\n\`\`\``],
    ['in a plain code fence', `\`\`\`\n${MEMO_JSON}\n\`\`\`\n`],
    ['between sentences', `結果です。\n${MEMO_JSON}\n以上です。`],
  ])('JSON is read when %s', (_, replyText) => {
    expect(parseProposal(replyText, SOURCE_TEXT)).toMatchObject({
      type: 'memo',
      memo: { title: '会議', body: '十時から' },
    });
  });

  test.each([
    ['an empty reply', ''],
    ['prose', 'わかりません。'],
    ['truncated JSON', '{"type":"memo","title":"会'],
    ['an unknown type', '{"type":"event","title":"会議"}'],
    [
      'a field of the wrong type',
      '{"type":"contact","name":"見本","phones":[3]}',
    ],
    ['a blank memo', '{"type":"memo","title":" ","body":""}'],
    ['a blank contact', '{"type":"contact","name":"","phones":[""]}'],
  ])('%s is unusable', (_, replyText) => {
    expect(parseProposal(replyText, SOURCE_TEXT)).toBeUndefined();
  });

  test('missing and null fields become empty', () => {
    expect(parseContact({ reading: null, phones: null }).contact).toEqual({
      name: '見本 太郎',
      reading: '',
      phones: [],
      emails: [],
      note: '',
    });
  });

  test('an unknown field does not reach the record', () => {
    expect(parseContact({ deleted: true }).contact).not.toHaveProperty(
      'deleted',
    );
  });
});

describe('phone numbers', () => {
  test.each([
    ['03-0000-0000', 'TEL (03) 0000-0000', '03-0000-0000'],
    ['0300000000', 'TEL03.0000.0000', '0300000000'],
    [
      '０９０ー００００ー１２３４',
      '携帯０９０ー００００ー１２３４',
      '090-0000-1234',
    ],
    ['+81 (0)3 0000 0000', '+81 (0)3 0000 0000', '+81 3 0000 0000'],
    ['090-0000-1234', '03-0000-0000 090-0000-1234', '090-0000-1234'],
  ])('%s is kept for the source %s', (phone, sourceText, expected) => {
    expect(
      parseContact({ phones: [phone] }, sourceText).contact.phones,
    ).toEqual([expected]);
  });

  test.each([
    ['with a changed digit', '03-0000-0001', '03-0000-0000'],
    ['without its last digit', '03-0000-000', '03-0000-0000'],
    ['without its first digit', '3-0000-0000', '03-0000-0000'],
    ['joined from two lines', '03-0000-1234', '03-0000\n1234'],
    ['with no digits', 'なし', '電話なし'],
  ])('a number %s is dropped', (_, phone, sourceText) => {
    expect(
      parseContact({ phones: [phone] }, sourceText).contact.phones,
    ).toEqual([]);
  });
});

describe('e-mail addresses', () => {
  test.each([
    'E-mail:Taro@Example.com',
    'ｔａｒｏ＠ｅｘａｍｐｌｅ．ｃｏｍ',
    'taro @ example.com',
    '連絡はtaro@example.comまで。',
  ])('an address is kept for the source %s', sourceText => {
    expect(
      parseContact({ emails: ['taro@example.com'] }, sourceText).contact.emails,
    ).toEqual(['taro@example.com']);
  });

  test.each(['info@example.com', 'mihon@example.com', 'taro.mihon@example.co'])(
    '%s is dropped for the source taro.mihon@example.com',
    email => {
      expect(parseContact({ emails: [email] }).contact.emails).toEqual([]);
    },
  );
});

describe('free text', () => {
  test('a number that the source lacks is removed from a note', () => {
    expect(
      parseContact({ note: '03-0000-0000/03-0000-9999' }).contact.note,
    ).toBe('03-0000-0000/');
  });

  test('an address that the source lacks is removed from a memo', () => {
    const replyText = '{"type":"memo","body":"宛先:info@example.com"}';
    expect(parseProposal(replyText, SOURCE_TEXT).memo.body).toBe('宛先:');
  });

  test.each([
    '０３－００００－９９９９',
    '03ー0000ー9999',
    '03 0000 9999',
    'ｉｎｆｏ＠ｅｘａｍｐｌｅ．ｃｏｍ',
  ])('%s, which the source lacks, is removed from a note', note => {
    expect(parseContact({ note }).contact.note).toBe('');
  });

  test('a full-width number that the source has is kept as written', () => {
    const note = '（代表）０３－００００－００００';
    expect(parseContact({ note }).contact.note).toBe(note);
  });

  test.each([
    '2027-01-08 10:00',
    '2027-01-08-2027-01-10',
    '〒060-0001',
    '1000000000円',
  ])('%s is not taken for a phone number', note => {
    expect(parseContact({ note }).contact.note).toBe(note);
  });
});

test.each([
  [{ phones: ['03-0000-0000', ''] }, false],
  [{ phones: ['03-0000-9999'] }, true],
  [{ emails: ['info@example.com'] }, true],
  [{ note: 'FAX 03-0000-9999' }, true],
])('hasDroppedValues for %j is %s', (fields, expected) => {
  expect(parseContact(fields).hasDroppedValues).toBe(expected);
});

describe('the other type', () => {
  test('a contact proposal has the source text as its memo', () => {
    expect(parseContact({}).memo).toEqual({
      title: '見本 太郎',
      body: SOURCE_TEXT,
    });
  });

  test('a memo proposal has the numbers and addresses of the source as its contact', () => {
    expect(parseProposal(MEMO_JSON, SOURCE_TEXT).contact).toMatchObject({
      phones: ['03-0000-0000'],
      emails: ['taro.mihon@example.com'],
    });
  });

  test.each(['(03) 0000-0000', '０３ー００００ー００００'])(
    'a memo proposal finds the number %s for its contact',
    sourceText => {
      expect(parseProposal(MEMO_JSON, sourceText).contact.phones).toEqual([
        '03-0000-0000',
      ]);
    },
  );
});
