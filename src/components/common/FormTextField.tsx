import { useState, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<Values extends FieldValues, Output> = TextFieldProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** The fields that are validated again when this one changes. */
  deps?: FieldPath<Values>[];
};

/** An uncontrolled `TextField` that reports to a react-hook-form form and shows its error. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  deps,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({
    control,
    name,
    rules: { deps },
  });
  const [initialValue] = useState<string>(field.value);
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      defaultValue={initialValue}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
