import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

// SCAFFOLD
export function MenuEditorScreen(): ReactElement {
  return <Screen title="MenuEditor">{null}</Screen>;
}
