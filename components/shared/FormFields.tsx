import type { ComponentProps, ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { Column, FieldError, ListRow, spacing, TextField } from '../../design-system';
import { GramsPill } from './GramsPill';

interface FormFieldProps<Form extends FieldValues, Values> {
  control: Control<Form, unknown, Values>;
  name: FieldPathByValue<Form, string>;
}

/** A TextField that is bound to one field of a form. */
export function FormTextField<Form extends FieldValues, Values>({
  control,
  name,
  ...props
}: FormFieldProps<Form, Values> & ComponentProps<typeof TextField>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

interface FormGramsRowProps<Form extends FieldValues, Values> extends FormFieldProps<Form, Values> {
  title: string;
  subtitle?: string;
  placeholder?: string;
  /** Another field whose validity depends on this one. */
  dependentName?: FieldPathByValue<Form, string>;
}

/** A row of a ListCard with a weight that is bound to one field of a form. */
export function FormGramsRow<Form extends FieldValues, Values>({
  control,
  name,
  title,
  subtitle,
  placeholder,
  dependentName,
}: FormGramsRowProps<Form, Values>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules: { deps: dependentName } });
  return (
    <Column style={{ paddingTop: spacing.xxs, paddingBottom: fieldState.invalid ? spacing.md : spacing.xxs }}>
      <ListRow
        title={title}
        subtitle={subtitle}
        accessory={
          <GramsPill
            label={`${title}, in grams`}
            placeholder={placeholder}
            value={field.value}
            onChangeText={field.onChange}
            isInvalid={fieldState.invalid}
          />
        }
      />
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}
