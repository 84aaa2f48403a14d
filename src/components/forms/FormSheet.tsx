import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP } from '../../constants/metrics';
import { useDisplay } from '../../hooks/useDisplay';
import { AppText } from '../common/AppText';
import { PillButton } from '../common/PillButton';

interface Props {
  title: string;
  submitLabel: string;
  onSubmit: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** A form in a sheet. In a short window its buttons stand beside the title, above the keyboard. */
export function FormSheet({ title, submitLabel, onSubmit, onCancel, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { isShortWindow } = useDisplay();
  const buttons = (
    <>
      <PillButton
        variant="outlined"
        isCompact={isShortWindow}
        label={t('common.cancel')}
        onPress={onCancel}
      />
      <View style={!isShortWindow && styles.fill}>
        <PillButton isCompact={isShortWindow} label={submitLabel} onPress={onSubmit} />
      </View>
    </>
  );
  return (
    <>
      <View style={styles.row}>
        <AppText role="heading" variant="headline" style={styles.fill}>
          {title}
        </AppText>
        {isShortWindow && buttons}
      </View>
      {children}
      {!isShortWindow && <View style={[styles.row, styles.footer]}>{buttons}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: CARD_GAP },
  fill: { flex: 1 },
  footer: { marginVertical: 4 },
});
