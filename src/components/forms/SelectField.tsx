import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { LabeledGroup } from './LabeledGroup';
import { Select, type SelectOption } from './Select';
import type { FieldProps } from './types';

interface Props<Values extends FieldValues, Value extends string> extends FieldProps<Values> {
  options: readonly SelectOption<Value>[];
  placeholder?: string;
  onChange?: (value: Value) => void;
}

export function SelectField<Values extends FieldValues, Value extends string>({
  control,
  name,
  validate,
  onChange,
  ...selectProps
}: Props<Values, Value>): ReactNode {
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  return (
    <LabeledGroup label={selectProps.label} errorMessage={fieldState.error?.message}>
      <Select<Value>
        {...selectProps}
        value={field.value}
        onChange={value => {
          field.onChange(value);
          onChange?.(value);
        }}
      />
    </LabeledGroup>
  );
}
