import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

// SCAFFOLD
export function PhotoListScreen(): ReactElement {
  return <Screen title="PhotoList">{null}</Screen>;
}
