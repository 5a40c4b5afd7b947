import { chunk } from 'es-toolkit';
import type { CellValue } from '../values/cellValue';
import type { Operand } from '../values/matrix';

/** Converts an argument for a function, or throws a CellError. */
export type Parameter<T> = (
  | {
      /** Given a matrix, the function is applied to each element. */
      kind: 'scalar';
      convert(value: CellValue): T;
    }
  | {
      /**
       * A `range` is passed whole, and a cell reference as a 1×1 matrix. A
       * `branch` is passed whole unless a scalar parameter is given a matrix.
       */
      kind: 'range' | 'branch';
      convert(operand: Operand): T;
    }
) & { isOptional?: boolean; defaultValue?: T };

type ParameterList<Args extends unknown[]> = {
  [Index in keyof Args]: Parameter<Args[Index]>;
};

/** A JavaScript number is accepted for a count or an index. */
type FunctionResult = Operand | number;

export type FunctionDefinition = {
  parameters: Parameter<unknown>[];
  /** A group of parameters that follows `parameters` one or more times. */
  repeated: Parameter<unknown>[];
  evaluate(
    args: unknown[],
    environment: { todaySerial: number },
  ): FunctionResult;
};

export function defineFunction<Args extends unknown[]>(
  parameters: [...ParameterList<Args>],
  evaluate: (...args: NoInfer<Args>) => FunctionResult,
): FunctionDefinition {
  return {
    parameters,
    repeated: [],
    evaluate: args => evaluate(...(args as Args)),
  };
}

/** A function of one or more arguments of the same kind, such as SUM. */
export function defineListFunction<Item>(
  item: Parameter<Item>,
  evaluate: (items: Item[]) => FunctionResult,
): FunctionDefinition {
  return { parameters: [], repeated: [item], evaluate };
}

/** A function that ends in a repeating group of arguments, such as SUMIFS. */
export function defineGroupFunction<
  Args extends unknown[],
  Group extends unknown[],
>(
  parameters: [...ParameterList<Args>],
  repeated: [...ParameterList<Group>],
  evaluate: (args: NoInfer<Args>, groups: NoInfer<Group>[]) => FunctionResult,
): FunctionDefinition {
  return {
    parameters,
    repeated,
    evaluate: args =>
      evaluate(
        args.slice(0, parameters.length) as Args,
        chunk(args.slice(parameters.length), repeated.length) as Group[],
      ),
  };
}

export function getParameter(
  { parameters, repeated }: FunctionDefinition,
  index: number,
): Parameter<unknown> {
  return index < parameters.length
    ? parameters[index]
    : repeated[(index - parameters.length) % repeated.length];
}

export function acceptsArgumentCount(
  { parameters, repeated }: FunctionDefinition,
  count: number,
): boolean {
  const extraCount = count - parameters.length;
  if (repeated.length > 0) {
    return extraCount > 0 && extraCount % repeated.length === 0;
  }
  return (
    extraCount === 0 ||
    (extraCount < 0 && parameters[count].isOptional === true)
  );
}
