import type { ReactElement } from 'react';
import type { ItemError } from '../../../domain/checklist';
import { Text } from '../../common';
import { formatItemError } from '../formatting';

type ItemErrorTextProps = { error: ItemError | undefined };

export function ItemErrorText({
  error,
}: ItemErrorTextProps): ReactElement | null {
  if (!error) {
    return null;
  }
  return (
    <Text role="alert" variant="caption" color="danger">
      {formatItemError(error)}
    </Text>
  );
}
