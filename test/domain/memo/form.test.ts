import { memoFormSchema } from '../../../src/domain/memo/form';

test.each([
  ['a title alone', { title: 'Agenda', body: '' }],
  ['200,000 characters', { title: '', body: 'a'.repeat(200_000) }],
  ['200,000 emoji', { title: '', body: '😀'.repeat(200_000) }],
])('memoFormSchema accepts %s', (_, input) => {
  expect(memoFormSchema.safeParse(input).success).toBe(true);
});

test.each([
  ['body', 'Write something first.', { title: ' ', body: '\n' }],
  [
    'body',
    'Use 200,000 characters or fewer.',
    { title: '', body: 'a'.repeat(200_001) },
  ],
  [
    'title',
    'Use 200 characters or fewer.',
    { title: 'a'.repeat(201), body: '' },
  ],
])(
  'memoFormSchema gives the %s the error "%s"',
  (fieldName, message, input) => {
    expect(memoFormSchema.safeParse(input).error.issues).toMatchObject([
      { path: [fieldName], message },
    ]);
  },
);
