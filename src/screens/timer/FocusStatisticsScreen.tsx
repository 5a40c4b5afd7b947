import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

// SCAFFOLD
export function FocusStatisticsScreen(): ReactElement {
  return <Screen title="FocusStatistics">{null}</Screen>;
}
