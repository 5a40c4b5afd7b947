import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

// SCAFFOLD
export function ContactListScreen(): ReactElement {
  return <Screen title="ContactList">{null}</Screen>;
}
