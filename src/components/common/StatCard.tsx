import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { Card } from './Card';

type StatCardProps = { children: ReactNode };

/** A card of `StatCell`s side by side. */
export function StatCard({ children }: StatCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card variant="flush" style={styles.card}>
      {Children.toArray(children).map((cell, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.divider} />}
          {cell}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  divider: { width: 1, marginVertical: 14, backgroundColor: colors.border },
}));
