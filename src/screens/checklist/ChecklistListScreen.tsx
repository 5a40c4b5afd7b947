import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

// SCAFFOLD
export function ChecklistListScreen(): ReactElement {
  return <Screen title="ChecklistList">{null}</Screen>;
}
