import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { useAppSelector } from '../../hooks/useAppStore';
import { formatFieldDate } from '../../i18n/dateFormats';
import { selectToday } from '../../store/slices/app';
import { AppText } from '../common/AppText';
import { PressTarget } from '../common/PressTarget';
import { Icon } from '../icons/Icon';
import { DatePickerDialog } from './DatePickerDialog';
import { useFieldStyles } from './fieldStyles';
import { LabeledGroup } from './LabeledGroup';
import type { FieldProps } from './types';

export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
  validate,
}: FieldProps<Values>): ReactNode {
  const styles = useFieldStyles();
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const dateText = formatFieldDate(field.value, useAppSelector(selectToday));

  return (
    <LabeledGroup label={label} errorMessage={fieldState.error?.message}>
      <PressTarget
        aria-label={`${label}, ${dateText}`}
        style={styles.box}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerVisible(true);
        }}
      >
        <AppText variant="input" style={styles.text}>
          {dateText}
        </AppText>
        <View style={styles.trailingIcon}>
          <Icon name="calendar" size={20} color="onSurfaceVariant" />
        </View>
      </PressTarget>
      <DatePickerDialog
        isVisible={isPickerVisible}
        date={field.value}
        onCancel={() => setIsPickerVisible(false)}
        onConfirm={date => {
          setIsPickerVisible(false);
          field.onChange(date);
        }}
      />
    </LabeledGroup>
  );
}
