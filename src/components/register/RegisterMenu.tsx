import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectSelectedIndex } from '../../store/selectors/register';
import { Divider } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

export type RegisterMenuItem = 'matchStatement' | 'moveRow' | 'editAccount';

export function RegisterMenu({
  onSelect,
}: {
  onSelect: (item: RegisterMenuItem) => void;
}): ReactNode {
  const { t } = useTranslation();
  const rowNumber = useAppSelector(selectSelectedIndex) + 1;
  const hasSelection = rowNumber > 0;
  return (
    <View>
      <ListRow
        leading={<IconTile icon="scale" />}
        title={t('register.statement.title')}
        subtitle={t('register.menu.statementDetail')}
        onPress={() => onSelect('matchStatement')}
      />
      <Divider />
      <ListRow
        leading={<IconTile icon="arrowUpDown" />}
        title={t('register.menu.move')}
        subtitle={t(`register.menu.${hasSelection ? 'moveDetail' : 'moveDisabled'}`, { rowNumber })}
        isDisabled={!hasSelection}
        onPress={() => onSelect('moveRow')}
      />
      <Divider />
      <ListRow
        leading={<IconTile icon="pencil" />}
        title={t('accounts.form.editTitle')}
        subtitle={t('register.menu.editAccountDetail')}
        onPress={() => onSelect('editAccount')}
      />
    </View>
  );
}
