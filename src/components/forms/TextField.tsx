import { useContext, useRef, useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type TextInputProps } from 'react-native';
import { FieldFocusContext } from '../../hooks/useFocusScrolling';
import { AppTextInput } from './AppTextInput';
import { useFieldStyles } from './fieldStyles';
import { LabeledGroup } from './LabeledGroup';
import type { FieldProps } from './types';
import { validateNotes } from './validators';

export interface TextFieldProps<Values extends FieldValues>
  extends FieldProps<Values>, TextInputProps {
  trailing?: ReactNode;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  validate,
  trailing,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const styles = useFieldStyles();
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  const [isFocused, setIsFocused] = useState(false);
  const groupRef = useRef<View>(null);
  const reportFocus = useContext(FieldFocusContext);

  function handleFocusChange(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    reportFocus(hasFocus ? groupRef.current : null);
  }

  return (
    <LabeledGroup ref={groupRef} label={label} errorMessage={fieldState.error?.message}>
      <View
        style={[styles.box, isFocused && styles.focusedBox, fieldState.error && styles.invalidBox]}
      >
        <AppTextInput
          {...inputProps}
          ref={field.ref}
          aria-label={label}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => handleFocusChange(true)}
          onBlur={() => handleFocusChange(false)}
          style={[styles.text, styles.input, inputProps.multiline && styles.multilineInput]}
        />
        {trailing}
      </View>
    </LabeledGroup>
  );
}

export function NotesField<Values extends FieldValues>(
  props: Omit<FieldProps<Values>, 'label'>,
): ReactNode {
  const { t } = useTranslation();
  return <TextField {...props} label={t('common.notes')} multiline validate={validateNotes} />;
}

export function AmountField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  return <TextField keyboardType="decimal-pad" placeholder="0.00" selectTextOnFocus {...props} />;
}
