import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { FONTS } from '../../constants/textStyles';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { AppTextInput } from '../forms/AppTextInput';
import { useFieldStyles } from '../forms/fieldStyles';
import { FieldError } from '../forms/LabeledGroup';
import type { FieldProps } from '../forms/types';
import { useTextField } from '../forms/useTextField';

const MAX_LARGE_TEXT_LENGTH = 10;

export function PaymentAmountField<Values extends FieldValues>(
  props: FieldProps<Values>,
): ReactNode {
  const styles = useStyles();
  const { focusedBox, invalidBox } = useFieldStyles();
  const { inputProps, containerRef, errorMessage, isFocused } = useTextField(props);
  const isLong = (inputProps.value?.length ?? 0) > MAX_LARGE_TEXT_LENGTH;
  return (
    <View ref={containerRef} collapsable={false} style={styles.container}>
      <Card
        style={[styles.card, isFocused && focusedBox, errorMessage !== undefined && invalidBox]}
      >
        <AppText variant="secondary" color="onSurfaceVariant" isCentered>
          {props.label}
        </AppText>
        <AppTextInput
          {...inputProps}
          allowFontScaling={false}
          keyboardType="decimal-pad"
          placeholder="0.00"
          selectTextOnFocus
          style={[styles.input, isLong && styles.longInput]}
        />
      </Card>
      <FieldError message={errorMessage} />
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
