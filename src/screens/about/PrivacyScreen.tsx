import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

// SCAFFOLD
export function PrivacyScreen(): ReactElement {
  return <Screen title="Privacy">{null}</Screen>;
}
