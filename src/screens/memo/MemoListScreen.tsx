import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

// SCAFFOLD
export function MemoListScreen(): ReactElement {
  return <Screen title="MemoList">{null}</Screen>;
}
