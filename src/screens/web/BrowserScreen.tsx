import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

// SCAFFOLD
export function BrowserScreen(): ReactElement {
  return <Screen title="Browser">{null}</Screen>;
}
