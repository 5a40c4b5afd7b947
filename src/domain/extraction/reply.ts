import { z } from 'zod';
import { parseJson } from '../../utils/json';

// Android's model is not constrained to a schema, and may omit an empty field or make it null.
const textSchema = z
  .string()
  .nullish()
  .transform(text => text?.trim() ?? '');

const listSchema = z
  .array(textSchema)
  .nullish()
  .transform(values => values?.filter(value => value !== '') ?? []);

const contactReplySchema = z.object({
  type: z.literal('contact'),
  name: textSchema,
  reading: textSchema,
  phones: listSchema,
  emails: listSchema,
  note: textSchema,
});

const memoReplySchema = z.object({
  type: z.literal('memo'),
  title: textSchema,
  body: textSchema,
});

const replySchema = z.discriminatedUnion('type', [
  contactReplySchema,
  memoReplySchema,
]);

export type ContactReply = z.infer<typeof contactReplySchema>;
export type MemoReply = z.infer<typeof memoReplySchema>;

/** Reads the JSON object of `replyText`, and ignores a code fence or prose around it. */
export function parseReply(
  replyText: string,
): ContactReply | MemoReply | undefined {
  const json = replyText.slice(
    replyText.indexOf('{'),
    replyText.lastIndexOf('}') + 1,
  );
  return replySchema.safeParse(parseJson(json, z.unknown())).data;
}
