import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { FormTextField } from '../common';

type NumberFieldGridProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  fields: { name: FieldPath<Values>; label: string }[];
  /** At the default font scale. Larger text has fewer columns. */
  maxColumnCount: number;
};

export function NumberFieldGrid<Values extends FieldValues, Output>({
  control,
  fields,
  maxColumnCount,
}: NumberFieldGridProps<Values, Output>): ReactElement {
  const { fontScale } = useWindowDimensions();
  const columnCount = clamp(
    Math.round(maxColumnCount / fontScale),
    1,
    maxColumnCount,
  );
  // A row totals 99%, so that a rounding error cannot wrap its last field.
  const width = `${99 / columnCount}%` as const;

  return (
    <View style={styles.grid}>
      {fields.map(field => (
        <View key={field.name} style={[styles.field, { width }]}>
          <FormTextField
            {...field}
            control={control}
            inputMode="numeric"
            selectTextOnFocus
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  field: { flexGrow: 1, padding: spacing.md / 2 },
});
