import type { ReactElement } from 'react';
import { DeskDisplay } from '../../components/desk/DeskDisplay';
import type { ScreenProps } from '../../types/navigation';

export function DeskScreen({ navigation }: ScreenProps<'Desk'>): ReactElement {
  return <DeskDisplay onOpenMenu={navigation.goBack} />;
}
