import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

// SCAFFOLD
export function ChecklistDetailScreen(): ReactElement {
  return <Screen title="ChecklistDetail">{null}</Screen>;
}
