import { useState } from 'react';
import { useSystemBack } from '../../hooks/useSystemBack';
import type { IconButtonProps } from './IconButton';

type ReorderMode = { isReordering: boolean; headerActions: IconButtonProps[] };

/** The header switch of a list whose rows have drag handles while it is on. */
export function useReorderMode(
  label: string,
  canReorder: boolean,
): ReorderMode {
  const [isReordering, setIsReordering] = useState(false);
  useSystemBack(isReordering, () => setIsReordering(false));
  const action: IconButtonProps = {
    icon: isReordering ? 'checkmark' : 'swap-vertical',
    label,
    isChecked: isReordering,
    onPress: () => setIsReordering(!isReordering),
  };
  return {
    isReordering,
    headerActions: isReordering || canReorder ? [action] : [],
  };
}
