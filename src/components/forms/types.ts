import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import type { Validator } from './validators';

/** The props that connect a field to its form. Every field value is a string. */
export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  validate?: Validator;
}
