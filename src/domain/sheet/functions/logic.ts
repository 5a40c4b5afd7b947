import { CellError } from '../values/cellError';
import { isCellError, isNumberValue } from '../values/cellValue';
import { coerceToBoolean } from '../values/coercion';
import { isMatrix, listValues, type Operand } from '../values/matrix';
import {
  defineFunction,
  defineGroupFunction,
  defineListFunction,
} from './definition';
import {
  ANY_VALUE,
  BOOLEAN,
  BRANCH,
  makeOptional,
  RANGE_OR_VALUE,
} from './parameters';

/** Text and blanks in a range are ignored, but at least one condition must remain. */
function listConditions(operands: Operand[]): boolean[] {
  const conditions = operands
    .flatMap(operand =>
      isMatrix(operand)
        ? listValues(operand).filter(
            value => value !== null && typeof value !== 'string',
          )
        : operand,
    )
    .map(coerceToBoolean);
  if (conditions.length === 0) {
    throw new CellError('invalidArgument');
  }
  return conditions;
}

export const LOGIC_FUNCTIONS = {
  IF: defineFunction(
    [BOOLEAN, BRANCH, makeOptional(BRANCH, false)],
    (condition, whenTrue, whenFalse) => (condition ? whenTrue : whenFalse),
  ),
  IFS: defineGroupFunction([], [ANY_VALUE, BRANCH], (_, cases) => {
    const selectedCase = cases.find(([condition]) =>
      coerceToBoolean(condition),
    );
    return selectedCase ? selectedCase[1] : new CellError('noTrueCondition');
  }),
  IFERROR: defineFunction([ANY_VALUE, BRANCH], (value, fallback) =>
    isCellError(value) ? fallback : value,
  ),
  AND: defineListFunction(
    RANGE_OR_VALUE,
    operands => !listConditions(operands).includes(false),
  ),
  OR: defineListFunction(RANGE_OR_VALUE, operands =>
    listConditions(operands).includes(true),
  ),
  NOT: defineFunction([BOOLEAN], condition => !condition),
  ISBLANK: defineFunction([ANY_VALUE], value => value === null),
  ISNUMBER: defineFunction([ANY_VALUE], isNumberValue),
  ISTEXT: defineFunction([ANY_VALUE], value => typeof value === 'string'),
  ISERROR: defineFunction([ANY_VALUE], isCellError),
};
