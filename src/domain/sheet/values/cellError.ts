import type { CellRef } from '../../../types/sheet';

/** The code that each cause shows. `formula.errors` in the strings explains each cause. */
const ERROR_CODES = {
  divisionByZero: '#DIV/0',
  zeroDivisorCell: '#DIV/0',
  tooFewNumbers: '#DIV/0',
  deletedReference: '#REF',
  outsideGrid: '#REF',
  outsideRange: '#REF',
  selfReference: '#CYCLE',
  cycle: '#CYCLE',
  wrongType: '#VALUE',
  textCell: '#VALUE',
  invalidArgument: '#VALUE',
  multipleValues: '#VALUE',
  sizeMismatch: '#VALUE',
  textNotFound: '#VALUE',
  textTooLong: '#VALUE',
  unknownName: '#NAME',
  invalidNumber: '#NUM',
  overflow: '#NUM',
  invalidDate: '#NUM',
  tooComplex: '#NUM',
  noMatch: '#N/A',
  noTrueCondition: '#N/A',
  missingElement: '#N/A',
  syntax: '#ERROR',
  unquotedTime: '#ERROR',
  argumentCount: '#ERROR',
  tooDeep: '#ERROR',
  tooLong: '#ERROR',
} as const;

export type ErrorCause = keyof typeof ERROR_CODES;

/**
 * An error value. Operators and functions throw it, and the evaluator turns it
 * back into a value. It does not extend Error: capturing a stack trace for each
 * of 2,600 cells is slow.
 */
export class CellError {
  readonly kind = 'error';
  readonly code: (typeof ERROR_CODES)[ErrorCause];
  readonly cause: ErrorCause;
  /** The cell at fault. Every error that the engine returns has it. */
  readonly cellRef?: CellRef;
  /** The name or reference that the explanation quotes. */
  readonly subject?: string;

  constructor(
    cause: ErrorCause,
    { cellRef, subject }: { cellRef?: CellRef; subject?: string } = {},
  ) {
    this.code = ERROR_CODES[cause];
    this.cause = cause;
    this.cellRef = cellRef;
    this.subject = subject;
  }
}

/** For a catch block: returns a thrown CellError and rethrows anything else. */
export function recoverCellError(thrown: unknown): CellError {
  if (thrown instanceof CellError) {
    return thrown;
  }
  throw thrown;
}
