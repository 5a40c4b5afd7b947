import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

// SCAFFOLD
export function ContactDetailScreen(): ReactElement {
  return <Screen title="ContactDetail">{null}</Screen>;
}
