import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP } from '../../constants/metrics';
import { PillButton } from './PillButton';

interface Props {
  submitLabel: string;
  onSubmit: () => void;
  onCancel: () => void;
}

/** Cancel and submit side by side, so that both fit above the keyboard. */
export function SheetActions({ submitLabel, onSubmit, onCancel }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.actions}>
      <PillButton variant="outlined" label={t('common.cancel')} onPress={onCancel} />
      <View style={styles.submit}>
        <PillButton label={submitLabel} onPress={onSubmit} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: CARD_GAP, marginVertical: 4 },
  submit: { flex: 1 },
});
