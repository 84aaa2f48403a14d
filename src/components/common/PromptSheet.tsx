import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/colors';
import { useDisplay } from '../../hooks/useDisplay';
import type { IconName } from '../icons/Icon';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { PillButton } from './PillButton';

export interface Prompt<Choice> {
  icon: IconName;
  /** `error` makes the first choice destructive. */
  tone: Tone;
  title: string;
  message: string;
  choices: readonly { label: string; value: Choice }[];
  cancelLabel?: string;
}

interface Props<Choice> extends Prompt<Choice> {
  onChoose: (choice: Choice | null) => void;
}

export function PromptSheet<Choice>({
  icon,
  tone,
  title,
  message,
  choices,
  cancelLabel,
  onChoose,
}: Props<Choice>): ReactNode {
  const { t } = useTranslation();
  const { isShortWindow } = useDisplay();
  const firstVariant = tone === 'error' ? 'destructive' : 'filled';
  return (
    <>
      {!isShortWindow && <IconTile icon={icon} tone={tone} size="medium" />}
      <View style={styles.text}>
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
        <AppText color="onSurfaceVariant">{message}</AppText>
      </View>
      {choices.map(({ label, value }, index) => (
        <PillButton
          key={label}
          label={label}
          variant={index === 0 ? firstVariant : 'outlined'}
          onPress={() => onChoose(value)}
        />
      ))}
      <PillButton
        label={cancelLabel ?? t('common.cancel')}
        variant="text"
        onPress={() => onChoose(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({ text: { gap: 8, marginTop: 4, marginBottom: 8 } });
