import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

// SCAFFOLD
export function SearchScreen(): ReactElement {
  return <Screen title="Search">{null}</Screen>;
}
