import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

// SCAFFOLD
export function CalculatorScreen(): ReactElement {
  return <Screen title="Calculator">{null}</Screen>;
}
