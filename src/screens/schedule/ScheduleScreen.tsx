import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

// SCAFFOLD
export function ScheduleScreen(): ReactElement {
  return <Screen title="Schedule">{null}</Screen>;
}
