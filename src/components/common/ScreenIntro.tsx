import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/colors';
import { useDisplay } from '../../hooks/useDisplay';
import type { IconName } from '../icons/Icon';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

interface Props {
  icon: IconName;
  message: string;
  tone?: Tone;
}

/** An icon and a sentence that explain a screen. */
export function ScreenIntro({ icon, message, tone }: Props): ReactNode {
  return (
    <View style={styles.intro}>
      {!useDisplay().isShortWindow && <IconTile icon={icon} tone={tone} size="large" />}
      <AppText color="onSurfaceVariant" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: 10, paddingHorizontal: 20, paddingVertical: 10 },
});
