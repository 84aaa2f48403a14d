import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type TextInputProps } from 'react-native';
import { AppTextInput } from './AppTextInput';
import { useFieldStyles } from './fieldStyles';
import { LabeledGroup } from './LabeledGroup';
import type { FieldProps } from './types';
import { useTextField } from './useTextField';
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
  ...textInputProps
}: TextFieldProps<Values>): ReactNode {
  const styles = useFieldStyles();
  const { inputProps, containerRef, errorMessage, isFocused } = useTextField({
    control,
    name,
    label,
    validate,
  });
  return (
    <LabeledGroup ref={containerRef} label={label} errorMessage={errorMessage}>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          errorMessage !== undefined && styles.invalidBox,
        ]}
      >
        <AppTextInput
          {...textInputProps}
          {...inputProps}
          style={[styles.text, styles.input, textInputProps.multiline && styles.multilineInput]}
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
