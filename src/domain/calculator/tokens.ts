import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { groupThousands } from '../formula/decimal';
import { formatResult } from './numbers';

export const inputTokenSchema = z.object({
  /** `digits` is a typed number, `result` a recalled one, and `sign` a unary minus. */
  type: z.enum([
    'digits',
    'result',
    'operator',
    'sign',
    'percent',
    'open',
    'close',
  ]),
  text: z.string(),
});

export type InputToken = z.infer<typeof inputTokenSchema>;

export type InputTokens = readonly InputToken[];

export function isOperandEnd(token: InputToken | undefined): boolean {
  return (
    token !== undefined &&
    ['digits', 'result', 'percent', 'close'].includes(token.type)
  );
}

export function countOpenParentheses(tokens: InputTokens): number {
  return sumBy(
    tokens,
    ({ type }) => Number(type === 'open') - Number(type === 'close'),
  );
}

export function hasOperation(tokens: InputTokens): boolean {
  return tokens.some(({ type }) => type === 'operator' || type === 'percent');
}

function formatToken({ type, text }: InputToken): string {
  switch (type) {
    case 'digits':
      return groupThousands(text);
    case 'result':
      return formatResult(text);
    case 'operator':
      return ` ${text} `;
    default:
      return text;
  }
}

export function formatTokens(tokens: InputTokens): string {
  return tokens.map(formatToken).join('').trim();
}
