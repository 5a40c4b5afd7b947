import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

// SCAFFOLD
export function MemoEditorScreen(): ReactElement {
  return <Screen title="MemoEditor">{null}</Screen>;
}
