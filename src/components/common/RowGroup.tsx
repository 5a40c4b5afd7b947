import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';

type RowGroupProps = { variant?: 'flush' | 'inset'; children: ReactNode };

/** A card of `ListRow`s. It clips the divider above the first row. */
export function RowGroup({
  variant = 'flush',
  children,
}: RowGroupProps): ReactElement {
  return (
    <Card variant={variant} style={styles.card}>
      <View style={styles.rows}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  rows: { marginTop: -1 },
});
