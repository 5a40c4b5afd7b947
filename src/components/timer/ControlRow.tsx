import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import {
  useToggleButton,
  type ToggleTarget,
} from '../../hooks/timer/useToggleButton';
import { IconButton, Text, type IconButtonProps } from '../common';

type ControlRowProps = ToggleTarget & {
  leadingControl: IconButtonProps;
  trailingControl: IconButtonProps;
};

const PRIMARY_SIZE = 80;
const SECONDARY_SIZE = 60;

/** The large start or pause button, between two smaller controls. */
export function ControlRow({
  id,
  status,
  leadingControl,
  trailingControl,
}: ControlRowProps): ReactElement {
  const toggleControl = useToggleButton({ id, status });
  return (
    <View style={styles.row}>
      <Control {...leadingControl} />
      <Control {...toggleControl} variant="primary" size={PRIMARY_SIZE} />
      <Control {...trailingControl} />
    </View>
  );
}

function Control({ onPress, ...buttonProps }: IconButtonProps): ReactElement {
  const { haptics } = useServices();
  return (
    <View style={styles.control}>
      <View style={styles.button}>
        <IconButton
          variant="surface"
          size={SECONDARY_SIZE}
          {...buttonProps}
          onPress={() => {
            haptics.playHaptic('light');
            onPress();
          }}
        />
      </View>
      <Text
        aria-hidden
        variant="caption"
        color="textMuted"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {buttonProps.label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 300,
  },
  control: { flex: 1, alignItems: 'center', gap: 6 },
  button: { height: PRIMARY_SIZE, justifyContent: 'center' },
});
