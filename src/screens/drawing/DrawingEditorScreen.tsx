import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

// SCAFFOLD
export function DrawingEditorScreen(): ReactElement {
  return <Screen title="DrawingEditor">{null}</Screen>;
}
