import { useContext, useEffect, useRef, useState, type RefObject } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { View } from 'react-native';
import { FieldFocusContext } from '../../hooks/useFocusScrolling';
import type { AppTextInputProps } from './AppTextInput';
import type { FieldProps } from './types';

interface TextFieldState {
  inputProps: AppTextInputProps;
  /** The view that holds the label, the input and the error message. */
  containerRef: RefObject<View | null>;
  errorMessage: string | undefined;
  isFocused: boolean;
}

/** Connects an input to its form, and scrolls to it on focus and when it fails validation. */
export function useTextField<Values extends FieldValues>({
  control,
  name,
  label,
  validate,
}: FieldProps<Values>): TextFieldState {
  const { field, fieldState, formState } = useController({ control, name, rules: { validate } });
  const [isFocused, setIsFocused] = useState(false);
  const containerRef = useRef<View>(null);
  const reportFocus = useContext(FieldFocusContext);
  const rejectionCount = fieldState.invalid ? formState.submitCount : 0;

  useEffect(() => {
    if (isFocused) {
      reportFocus(containerRef.current);
      return () => reportFocus(null);
    }
  }, [isFocused, rejectionCount, reportFocus]);

  const inputProps = {
    ref: field.ref,
    'aria-label': label,
    value: field.value,
    onChangeText: field.onChange,
    onFocus: () => setIsFocused(true),
    onBlur: () => setIsFocused(false),
  };
  return { inputProps, containerRef, errorMessage: fieldState.error?.message, isFocused };
}
