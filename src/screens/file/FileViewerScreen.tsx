import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

// SCAFFOLD
export function FileViewerScreen(): ReactElement {
  return <Screen title="FileViewer">{null}</Screen>;
}
