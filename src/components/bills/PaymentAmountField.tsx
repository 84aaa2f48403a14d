import { useContext, useRef, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { FONTS } from '../../constants/textStyles';
import { FieldFocusContext } from '../../hooks/useFocusScrolling';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { AppTextInput } from '../forms/AppTextInput';
import { useFieldStyles } from '../forms/fieldStyles';
import { FieldError } from '../forms/LabeledGroup';
import type { FieldProps } from '../forms/types';

const MAX_LARGE_TEXT_LENGTH = 10;

export function PaymentAmountField<Values extends FieldValues>({
  control,
  name,
  label,
  validate,
}: FieldProps<Values>): ReactNode {
  const styles = useStyles();
  const { invalidBox } = useFieldStyles();
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  const containerRef = useRef<View>(null);
  const reportFocus = useContext(FieldFocusContext);
  return (
    <View ref={containerRef} collapsable={false} style={styles.container}>
      <Card style={[styles.card, fieldState.error && invalidBox]}>
        <AppText variant="secondary" color="onSurfaceVariant" isCentered>
          {label}
        </AppText>
        <AppTextInput
          ref={field.ref}
          aria-label={label}
          allowFontScaling={false}
          keyboardType="decimal-pad"
          placeholder="0.00"
          selectTextOnFocus
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => reportFocus(containerRef.current)}
          onBlur={() => reportFocus(null)}
          style={[styles.input, field.value.length > MAX_LARGE_TEXT_LENGTH && styles.longInput]}
        />
      </Card>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  container: { gap: 6 },
  card: { paddingTop: 22, paddingBottom: 18 },
  input: {
    height: 56,
    padding: 0,
    fontFamily: FONTS.display,
    fontSize: 42,
    color: palette.onSurface,
    textAlign: 'center',
  },
  longInput: { fontSize: 32 },
}));
