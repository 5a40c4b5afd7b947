import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBurnInOffset } from '../../domain/desk/burnIn';
import { getNextMinuteMs } from '../../domain/time/boundaries';
import { useNow } from '../../hooks/useNow';

type BurnInShiftProps = { children: ReactNode };

/** Moves its content each minute, without rendering it again. */
export function BurnInShift({ children }: BurnInShiftProps): ReactElement {
  const { x, y } = getBurnInOffset(useNow(getNextMinuteMs));
  return (
    <View
      style={[
        styles.container,
        { transform: [{ translateX: x }, { translateY: y }] },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
