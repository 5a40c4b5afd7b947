import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

// SCAFFOLD
export function SheetEditorScreen(): ReactElement {
  return <Screen title="SheetEditor">{null}</Screen>;
}
