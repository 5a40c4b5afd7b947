import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useContentStyle } from '../../hooks/useContentStyle';

type ScrollContentProps = ScrollViewProps & { hasAddButton?: boolean };

export function ScrollContent({
  hasAddButton,
  contentContainerStyle,
  ...props
}: ScrollContentProps): ReactElement {
  const contentStyle = useContentStyle({ hasAddButton });
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[contentStyle, contentContainerStyle]}
    />
  );
}
