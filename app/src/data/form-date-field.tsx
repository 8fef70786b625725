import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useDevice } from '../device/context';
import type { DateFieldProps } from '../device/types';

interface Props<Values extends FieldValues, Output> extends Omit<DateFieldProps, 'value' | 'onChange'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A day or a time in a react-hook-form form, showing its schema's message. */
export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Props<Values, Output>): ReactNode {
  const { DateField } = useDevice();
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField {...props} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
  );
}
