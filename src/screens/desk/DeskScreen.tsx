import type { ReactElement } from 'react';
import { DeskDisplay } from '../../components/desk/DeskDisplay';
import { useGoBack } from '../../hooks/useGoBack';

export function DeskScreen(): ReactElement {
  return <DeskDisplay onOpenMenu={useGoBack()} />;
}
