import { compact, uniq } from 'es-toolkit';
import { z } from 'zod';
import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { i18n } from '../../i18n';
import type { ContactContent } from '../../types/contact';
import { createTextSchema } from '../../utils/validation';
import { normalizeEmail, normalizePhone } from './normalization';

const PHONE_LENGTH = { minLength: 3, maxLength: 20 };
const MAX_EMAIL_LENGTH = 254;
const MAX_NOTE_LENGTH = 5000;

const PHONE_PATTERN = /^[+ -]*\d[\d+ -]*$/;
const EMAIL_PATTERN = /^[^\s@,;<>]+@[^\s@,;<>]+$/;

/** `useFieldArray` requires objects. A blank row is valid, and is not saved. */
type FieldRow = { value: string };

function hasPhoneLength({ length }: string): boolean {
  return length >= PHONE_LENGTH.minLength && length <= PHONE_LENGTH.maxLength;
}

const phoneSchema = z
  .string()
  .overwrite(normalizePhone)
  .refine(phone => phone === '' || PHONE_PATTERN.test(phone), {
    error: () => i18n.t('contact.phones.invalid'),
  })
  .refine(phone => phone === '' || hasPhoneLength(phone), {
    error: () => i18n.t('contact.phones.invalidLength', PHONE_LENGTH),
  });

const emailSchema = createTextSchema(MAX_EMAIL_LENGTH)
  .overwrite(normalizeEmail)
  .refine(email => email === '' || EMAIL_PATTERN.test(email), {
    error: () => i18n.t('contact.emails.invalid'),
  });

function getRowValues(rows: FieldRow[]): string[] {
  return uniq(compact(rows.map(row => row.value)));
}

function createRows(values: string[] = []): FieldRow[] {
  return values.length === 0
    ? [{ value: '' }]
    : values.map(value => ({ value }));
}

/** The rules for a contact's input. Its output is the content of the record. */
export const contactFormSchema = z
  .object({
    name: createTextSchema(MAX_TITLE_LENGTH).min(1, {
      error: () => i18n.t('common.nameRequired'),
    }),
    reading: createTextSchema(MAX_TITLE_LENGTH),
    phones: z.array(z.object({ value: phoneSchema })),
    emails: z.array(z.object({ value: emailSchema })),
    note: createTextSchema(MAX_NOTE_LENGTH),
  })
  .refine(
    ({ phones, emails }) => getRowValues([...phones, ...emails]).length > 0,
    {
      path: ['phones', 0, 'value'],
      error: () => i18n.t('contact.channelRequired'),
    },
  )
  .transform((values): ContactContent => ({
    ...values,
    phones: getRowValues(values.phones),
    emails: getRowValues(values.emails),
  }));

export type ContactFormValues = z.input<typeof contactFormSchema>;

/** The form's initial values. Each channel has at least one row. */
export function createContactFormValues({
  name = '',
  reading = '',
  phones,
  emails,
  note = '',
}: Partial<ContactContent> = {}): ContactFormValues {
  return {
    name,
    reading,
    phones: createRows(phones),
    emails: createRows(emails),
    note,
  };
}
