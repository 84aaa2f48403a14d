import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, type FocusEvent, type TextInputProps } from 'react-native';
import { useIsBehindLock } from '../../hooks/useIsBehindLock';
import { usePalette } from '../../hooks/useTheme';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed input that takes no focus and no keystrokes while the app is locked. */
export function AppTextInput({ ref, ...props }: AppTextInputProps): ReactNode {
  const palette = usePalette();
  const isLocked = useIsBehindLock();
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current!, []);

  function handleFocus(event: FocusEvent): void {
    // iOS applies selectTextOnFocus to focus(), but not to a tap or to autoFocus.
    if (Platform.OS === 'ios' && props.selectTextOnFocus) {
      inputRef.current?.setSelection(0, props.value?.length ?? 0);
    }
    props.onFocus?.(event);
  }

  return (
    <TextInput
      readOnly={isLocked}
      disableFullscreenUI
      maxFontSizeMultiplier={2}
      placeholderTextColor={palette.onPendingRow}
      cursorColor={palette.primary}
      {...props}
      ref={inputRef}
      onFocus={handleFocus}
    />
  );
}
