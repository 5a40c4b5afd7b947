import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

// SCAFFOLD
export function BookmarkListScreen(): ReactElement {
  return <Screen title="BookmarkList">{null}</Screen>;
}
