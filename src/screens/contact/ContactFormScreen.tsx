import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

// SCAFFOLD
export function ContactFormScreen(): ReactElement {
  return <Screen title="ContactForm">{null}</Screen>;
}
