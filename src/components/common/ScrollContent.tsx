import type { ReactElement } from 'react';
import { useContentStyle } from '../../hooks/useContentStyle';
import { FieldScrollView, type FieldScrollViewProps } from './FieldScrollView';

type ScrollContentProps = FieldScrollViewProps & { hasAddButton?: boolean };

export function ScrollContent({
  hasAddButton,
  contentContainerStyle,
  ...props
}: ScrollContentProps): ReactElement {
  const contentStyle = useContentStyle({ hasAddButton });
  return (
    <FieldScrollView
      {...props}
      contentContainerStyle={[contentStyle, contentContainerStyle]}
    />
  );
}
