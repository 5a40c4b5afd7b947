import { z } from 'zod';
import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { i18n } from '../../i18n';
import { countCharacters } from '../../utils/text';
import { createTextSchema } from '../../utils/validation';
import { isBlankMemo } from './text';

const MAX_BODY_LENGTH = 200_000;

/** The rules for a memo's input. The body keeps its leading and trailing whitespace. */
export const memoFormSchema = z
  .object({
    title: createTextSchema(MAX_TITLE_LENGTH),
    body: z.string().refine(body => countCharacters(body) <= MAX_BODY_LENGTH, {
      error: () => i18n.t('common.tooLong', { maxLength: MAX_BODY_LENGTH }),
    }),
  })
  .refine(text => !isBlankMemo(text), {
    path: ['body'],
    error: () => i18n.t('memo.textRequired'),
  });
