import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDisplay } from '../../hooks/useDisplay';
import { DrawerButton } from '../drawer/DrawerButton';
import { CellText } from './AppText';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: ReactNode;
  navigationButton: 'drawer' | 'back' | 'close';
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  navigationButton,
  actions,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isShortWindow } = useDisplay();
  return (
    <>
      {navigationButton === 'drawer' ? (
        <DrawerButton />
      ) : (
        <IconButton
          icon={navigationButton === 'back' ? 'chevronLeft' : 'close'}
          label={t(`common.${navigationButton}`)}
          onPress={navigation.goBack}
        />
      )}
      <View style={[styles.titles, isShortWindow && styles.inlineTitles]}>
        <CellText role="heading" variant="screenTitle" style={styles.title}>
          {title}
        </CellText>
        {typeof subtitle === 'string' ? (
          <CellText
            variant="secondary"
            color="onSurfaceVariant"
            style={isShortWindow && styles.inlineSubtitle}
          >
            {subtitle}
          </CellText>
        ) : (
          subtitle
        )}
      </View>
      {actions}
    </>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, marginLeft: 4 },
  inlineTitles: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flexShrink: 1 },
  inlineSubtitle: { flex: 1 },
});
