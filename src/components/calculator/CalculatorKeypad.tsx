import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CalculatorKey } from '../../domain/calculator/state';
import { Keypad, type KeypadKey } from '../common';

type CalculatorKeypadProps = { onPressKey: (key: CalculatorKey) => void };

export const CalculatorKeypad = memo(function CalculatorKeypadView({
  onPressKey,
}: CalculatorKeypadProps): ReactElement {
  const { t } = useTranslation();
  const rows: KeypadKey<CalculatorKey>[][] = [
    [
      {
        value: 'clear',
        text: 'AC',
        label: t('calculator.keys.clear'),
        variant: 'muted',
      },
      {
        value: 'parenthesis',
        text: '( )',
        label: t('calculator.keys.parenthesis'),
        variant: 'muted',
      },
      { value: '%', label: t('calculator.keys.percent'), variant: 'muted' },
      { value: '÷', label: t('calculator.keys.divide'), variant: 'tinted' },
    ],
    [
      { value: '7' },
      { value: '8' },
      { value: '9' },
      { value: '×', label: t('calculator.keys.multiply'), variant: 'tinted' },
    ],
    [
      { value: '4' },
      { value: '5' },
      { value: '6' },
      { value: '−', label: t('calculator.keys.subtract'), variant: 'tinted' },
    ],
    [
      { value: '1' },
      { value: '2' },
      { value: '3' },
      { value: '+', label: t('calculator.keys.add'), variant: 'tinted' },
    ],
    [
      { value: '0' },
      { value: '.', label: t('calculator.keys.point') },
      {
        value: 'backspace',
        icon: 'backspace-outline',
        label: t('calculator.keys.backspace'),
      },
      { value: '=', label: t('calculator.keys.equals'), variant: 'primary' },
    ],
  ];
  return <Keypad rows={rows} onPressKey={onPressKey} style={styles.keypad} />;
});

const styles = StyleSheet.create({
  keypad: { flex: 1 },
});
