import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheet } from '../../hooks/useSheet';
import { IconButton } from '../common/IconButton';
import { DrawerMenu, type DrawerRouteName } from './DrawerMenu';

export function DrawerButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const { showSheet } = useSheet();

  async function openDrawer(): Promise<void> {
    const routeName = await showSheet<DrawerRouteName>(
      closeSheet => <DrawerMenu currentRouteName={route.name} onSelect={closeSheet} />,
      'left',
    );
    if (routeName === null || routeName === route.name) {
      return;
    }
    // Accounts stays at the bottom of the stack, so Android's Back button returns to it.
    navigation.dispatch(({ routes: [accountsRoute] }) =>
      CommonActions.reset({
        routes: routeName === 'Accounts' ? [accountsRoute] : [accountsRoute, { name: routeName }],
      } as Parameters<typeof CommonActions.reset>[0]),
    );
  }

  return <IconButton icon="menu" label={t('common.openMenu')} onPress={openDrawer} />;
}
