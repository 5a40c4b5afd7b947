import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, ListRow, Text } from '../../common';

type StepperRowProps = {
  title: string;
  value: number;
  min: number;
  max: number;
  step: number;
  decreaseLabel: string;
  increaseLabel: string;
  onChange: (value: number) => void;
};

export function StepperRow({
  title,
  value,
  min,
  max,
  step,
  decreaseLabel,
  increaseLabel,
  onChange,
}: StepperRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      trailing={
        <View style={styles.stepper}>
          <IconButton
            icon="remove"
            variant="link"
            label={decreaseLabel}
            isDisabled={value <= min}
            onPress={() => onChange(clamp(value - step, min, max))}
          />
          <Text weight="semibold" align="center" isTabular style={styles.value}>
            {value}
          </Text>
          <IconButton
            icon="add"
            variant="link"
            label={increaseLabel}
            isDisabled={value >= max}
            onPress={() => onChange(clamp(value + step, min, max))}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -5,
    marginRight: -10,
  },
  value: { minWidth: 30 },
});
