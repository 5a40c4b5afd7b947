import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { BottomBar, ButtonRow, type ButtonProps } from '../common';

type ScanBarProps = {
  action: ButtonProps;
  secondaryAction: ButtonProps;
  hint?: ReactNode;
};

export function ScanBar({
  action,
  secondaryAction,
  hint,
}: ScanBarProps): ReactElement {
  return (
    <BottomBar>
      <View style={styles.content}>
        {hint}
        <ButtonRow
          buttons={[{ ...secondaryAction, variant: 'tinted' }, action]}
        />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.sm },
});
