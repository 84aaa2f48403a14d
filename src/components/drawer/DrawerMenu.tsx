import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CORNER_RADII } from '../../constants/metrics';
import { useDisplay } from '../../hooks/useDisplay';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppIcon } from '../app/AppIcon';
import { DueBillsBadge } from '../bills/DueBillsBadge';
import { AppText, CellText } from '../common/AppText';
import { PressTarget } from '../common/PressTarget';
import { Icon } from '../icons/Icon';
import { BackupStatusRow } from '../sync/BackupStatusRow';

const DRAWER_ITEMS = [
  { routeName: 'Accounts', icon: 'landmark', labelKey: 'accounts.title' },
  { routeName: 'Bills', icon: 'receiptText', labelKey: 'bills.title' },
  { routeName: 'Calendar', icon: 'calendarDays', labelKey: 'calendar.title' },
  { routeName: 'Charts', icon: 'chartColumn', labelKey: 'charts.title' },
  { routeName: 'Calculator', icon: 'calculator', labelKey: 'calculator.title' },
  { routeName: 'Settings', icon: 'settings', labelKey: 'settings.title' },
] as const;

export type DrawerRouteName = (typeof DRAWER_ITEMS)[number]['routeName'];

interface Props {
  currentRouteName: string;
  onSelect: (routeName: DrawerRouteName) => void;
}

export function DrawerMenu({ currentRouteName, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isShortWindow } = useDisplay();
  return (
    <>
      {!isShortWindow && (
        <View style={styles.brand}>
          <AppIcon size={44} />
          <CellText variant="screenTitle">{t('common.appName')}</CellText>
        </View>
      )}
      <View style={[styles.items, isShortWindow && styles.shortItems]}>
        {DRAWER_ITEMS.map(({ routeName, icon, labelKey }) => {
          const isCurrent = routeName === currentRouteName;
          const color = isCurrent ? 'primary' : 'onSurface';
          return (
            <PressTarget
              key={routeName}
              role="link"
              aria-selected={isCurrent}
              onPress={() => onSelect(routeName)}
              style={[styles.item, isShortWindow && styles.shortItem, isCurrent && styles.current]}
            >
              <Icon name={icon} color={color} />
              <AppText variant="itemTitle" color={color} style={styles.label}>
                {t(labelKey)}
              </AppText>
              {routeName === 'Bills' && <DueBillsBadge />}
            </PressTarget>
          );
        })}
      </View>
      <View style={styles.backupStatus}>
        <BackupStatusRow onPress={() => onSelect('Settings')} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(palette => ({
  brand: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 10, marginVertical: 10 },
  items: { flexGrow: 1, gap: 4, paddingVertical: 8 },
  shortItems: { gap: 0 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 52,
    paddingHorizontal: 16,
    borderRadius: CORNER_RADII.button,
  },
  shortItem: { minHeight: 44 },
  current: { backgroundColor: palette.primaryContainer },
  label: { flex: 1 },
  backupStatus: {
    paddingHorizontal: 14,
    borderRadius: CORNER_RADII.card,
    backgroundColor: palette.background,
  },
}));
