import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../constants/theme';
import { Button, type ButtonProps } from './Button';

type ButtonRowProps = {
  buttons: readonly ButtonProps[];
  style?: StyleProp<ViewStyle>;
};

/** Buttons that share one row, and stack when their labels do not fit. */
export function ButtonRow({ buttons, style }: ButtonRowProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      {buttons.map((button, index) => (
        <Button key={index} {...button} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.sm },
});
