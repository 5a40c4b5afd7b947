import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

// SCAFFOLD
export function MapNotesScreen(): ReactElement {
  return <Screen title="MapNotes">{null}</Screen>;
}
