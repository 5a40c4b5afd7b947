import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { FormTextField } from '../common';

type NumberFieldRowProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  fields: { name: FieldPath<Values>; label: string }[];
};

export function NumberFieldRow<Values extends FieldValues, Output>({
  control,
  fields,
}: NumberFieldRowProps<Values, Output>): ReactElement {
  return (
    <View style={styles.row}>
      {fields.map(field => (
        <View key={field.name} style={styles.field}>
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
  row: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
});
