import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

// SCAFFOLD
export function PremiumScreen(): ReactElement {
  return <Screen title="Premium">{null}</Screen>;
}
