import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

// SCAFFOLD
export function ChecklistHistoryScreen(): ReactElement {
  return <Screen title="ChecklistHistory">{null}</Screen>;
}
