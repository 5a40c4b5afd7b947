import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

// SCAFFOLD
export function DrawingListScreen(): ReactElement {
  return <Screen title="DrawingList">{null}</Screen>;
}
