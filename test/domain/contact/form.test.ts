import {
  contactFormSchema,
  createContactFormValues,
} from '../../../src/domain/contact/form';

function parseForm(changes) {
  return contactFormSchema.safeParse(
    createContactFormValues({ name: 'Aya', phones: ['110'], ...changes }),
  );
}

function getFirstError(changes) {
  const [{ path, message }] = parseForm(changes).error.issues;
  return [path.join('.'), message];
}

test.each([
  ['０９０ー００００ー００００', '090-0000-0000'],
  ['090ｰ0000−0000', '090-0000-0000'],
  ['(03) 0000-0000', '03-0000-0000'],
  ['０３（００００）００００', '03-0000-0000'],
  ['03.0000.0000', '03-0000-0000'],
  ['TEL: 03-0000-0000', '03-0000-0000'],
  ['＋８１　３ 0000  0000 ', '+81 3 0000 0000'],
  ['+44 (0)20 7946 0000', '+44 20 7946 0000'],
  ['\u202a+1 (202) 555\u20110100\u202c', '+1-202-555-0100'],
  ['110', '110'],
  ['01234567890123456789', '01234567890123456789'],
])('the phone number %j is saved as %j', (input, expected) => {
  expect(parseForm({ phones: [input] }).data.phones).toEqual([expected]);
});

test.each([
  ['12', 'Use 3 to 20 characters.'],
  ['012345678901234567890', 'Use 3 to 20 characters.'],
  ['03-0000 ext 2', 'Use only digits, +, hyphens and spaces.'],
  ['---', 'Use only digits, +, hyphens and spaces.'],
])('the phone number %j is rejected at its row', (input, expectedMessage) => {
  expect(getFirstError({ phones: ['110', input] })).toEqual([
    'phones.1.value',
    expectedMessage,
  ]);
});

test.each([
  [' aya@example.com ', 'aya@example.com'],
  ['ａｙａ＠ｅｘａｍｐｌｅ。ｃｏｍ', 'aya@example.com'],
  ['mailto:aya@example.com', 'aya@example.com'],
  ['Aya Azuma <aya@example.com>', 'aya@example.com'],
  ['Aya+desk@intranet', 'Aya+desk@intranet'],
])('the e-mail address %j is saved as %j', (input, expected) => {
  expect(parseForm({ emails: [input] }).data.emails).toEqual([expected]);
});

test.each([
  'aya',
  'aya@',
  '@example.com',
  'a ya@example.com',
  'aya@example.com, Ken <ken@example.com>',
])('the e-mail address %j is rejected at its row', input => {
  expect(getFirstError({ emails: [input] })).toEqual([
    'emails.0.value',
    'Enter one address, like name@example.com.',
  ]);
});

test('a blank name is rejected', () => {
  expect(getFirstError({ name: '　' })).toEqual(['name', 'Enter a name.']);
});

test('a missing name and a missing channel are reported together', () => {
  const { issues } = parseForm({ name: '', phones: [' '] }).error;
  expect(issues.map(issue => issue.message)).toEqual([
    'Enter a name.',
    'Add a phone number or an e-mail address.',
  ]);
});

test('an e-mail address is enough without a phone number', () => {
  expect(parseForm({ phones: [], emails: ['a@b'] }).success).toBe(true);
});

test('blank and repeated rows are not saved', () => {
  const { phones } = parseForm({ phones: ['', '119', '１１９', '110'] }).data;
  expect(phones).toEqual(['119', '110']);
});

test.each([
  ['name', 201, 'Use 200 characters or fewer.'],
  ['reading', 201, 'Use 200 characters or fewer.'],
  ['note', 5001, 'Use 5,000 characters or fewer.'],
])('a %s of %i characters is rejected', (field, length, expectedMessage) => {
  expect(getFirstError({ [field]: 'a'.repeat(length) })).toEqual([
    field,
    expectedMessage,
  ]);
});
