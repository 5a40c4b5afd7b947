import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

// SCAFFOLD
export function LicensesScreen(): ReactElement {
  return <Screen title="Licenses">{null}</Screen>;
}
