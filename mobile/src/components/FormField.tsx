import { Controller } from 'react-hook-form';

import { TextField } from './TextField';

import type { TextFieldProps } from './TextField';
import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A text field whose value and error belong to a react-hook-form form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...props
}: FormFieldProps<Values, Output>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message ?? error}
          {...props}
        />
      )}
    />
  );
}
