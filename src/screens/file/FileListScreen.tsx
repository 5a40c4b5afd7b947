import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

// SCAFFOLD
export function FileListScreen(): ReactElement {
  return <Screen title="FileList">{null}</Screen>;
}
