import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

// SCAFFOLD
export function BackupScreen(): ReactElement {
  return <Screen title="Backup">{null}</Screen>;
}
