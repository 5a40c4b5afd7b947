import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

// SCAFFOLD
export function SheetListScreen(): ReactElement {
  return <Screen title="SheetList">{null}</Screen>;
}
