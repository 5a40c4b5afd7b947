import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

// SCAFFOLD
export function TrashScreen(): ReactElement {
  return <Screen title="Trash">{null}</Screen>;
}
