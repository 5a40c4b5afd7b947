import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { appendDigits } from '../../domain/timer/input';
import { Keypad, type KeypadKey } from '../common';

type DurationKeypadProps = {
  onChangeDigits: (updateDigits: (digits: string) => string) => void;
};

const DIGIT_ROWS = ['123', '456', '789'].map(row =>
  [...row].map(value => ({ value })),
);

const MIN_REGULAR_HEIGHT = 660;

export function DurationKeypad({
  onChangeDigits,
}: DurationKeypadProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const lastRow: KeypadKey<string>[] = [
    { value: '00' },
    { value: '0' },
    {
      value: 'backspace',
      icon: 'backspace-outline',
      label: t('timer.deleteDigit'),
      variant: 'muted',
    },
  ];
  return (
    <Keypad
      rows={[...DIGIT_ROWS, lastRow]}
      size={height < MIN_REGULAR_HEIGHT ? 'compact' : 'regular'}
      onPressKey={key =>
        onChangeDigits(digits =>
          key === 'backspace' ? digits.slice(0, -1) : appendDigits(digits, key),
        )
      }
      style={styles.keypad}
    />
  );
}

const styles = StyleSheet.create({
  keypad: { flexGrow: 1, maxHeight: 380 },
});
