import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

// SCAFFOLD
export function QrScreen(): ReactElement {
  return <Screen title="Qr">{null}</Screen>;
}
