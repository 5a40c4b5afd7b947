import { DATE_FUNCTIONS } from './date';
import type { FunctionDefinition } from './definition';
import { LOGIC_FUNCTIONS } from './logic';
import { LOOKUP_FUNCTIONS } from './lookup';
import { MATH_FUNCTIONS } from './math';
import { STATISTICS_FUNCTIONS } from './statistics';
import { TEXT_FUNCTIONS } from './text';

const FUNCTIONS_BY_FAMILY = {
  math: MATH_FUNCTIONS,
  statistics: STATISTICS_FUNCTIONS,
  logic: LOGIC_FUNCTIONS,
  text: TEXT_FUNCTIONS,
  lookup: LOOKUP_FUNCTIONS,
  date: DATE_FUNCTIONS,
};

export type FunctionFamily = keyof typeof FUNCTIONS_BY_FAMILY;

export type FunctionName = {
  [Family in FunctionFamily]: keyof (typeof FUNCTIONS_BY_FAMILY)[Family];
}[FunctionFamily];

/** Their strings are in `formula.families`, `formula.arguments` and `formula.descriptions`. */
export const FUNCTION_FAMILIES = Object.entries(FUNCTIONS_BY_FAMILY).map(
  ([family, definitions]) => ({
    family: family as FunctionFamily,
    functionNames: Object.keys(definitions) as FunctionName[],
  }),
);

export const FUNCTION_DEFINITIONS = new Map<string, FunctionDefinition>(
  Object.values(FUNCTIONS_BY_FAMILY).flatMap(definitions =>
    Object.entries(definitions),
  ),
);
