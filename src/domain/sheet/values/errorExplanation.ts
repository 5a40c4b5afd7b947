import { i18n } from '../../../i18n';
import { truncateText } from '../../../utils/text';
import { groupThousands } from '../../formula/decimal';
import { MAX_NESTING_DEPTH } from '../../formula/parser';
import { MAX_CELL_LENGTH } from '../limits';
import type { CellError } from './cellError';

/** A sentence in the UI language that names the cell at fault. */
export function explainError({
  cause,
  cellRef,
  subject = '',
}: CellError): string {
  return i18n.t(`formula.errors.${cause}`, {
    cellRef,
    subject: truncateText(subject),
    maxLength: groupThousands(String(MAX_CELL_LENGTH)),
    maxDepth: MAX_NESTING_DEPTH,
  });
}
