import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

// SCAFFOLD
export function TimerScreen(): ReactElement {
  return <Screen title="Timer">{null}</Screen>;
}
