import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/colors';
import { formatAmount } from '../../domain/money';
import { useDisplay } from '../../hooks/useDisplay';
import type { AccountSummary } from '../../store/selectors/accounts';
import type { AccountType } from '../../types/records';
import { CellText } from '../common/AppText';
import { ListCard } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { AmountText } from '../common/NumberText';
import type { IconName } from '../icons/Icon';

const TYPE_TILES: Record<AccountType, { icon: IconName; tone: Tone }> = {
  checking: { icon: 'landmark', tone: 'primary' },
  savings: { icon: 'piggyBank', tone: 'success' },
  creditCard: { icon: 'creditCard', tone: 'warning' },
  cash: { icon: 'wallet', tone: 'neutral' },
  other: { icon: 'coins', tone: 'neutral' },
};

export function AccountCard({ account, totals }: AccountSummary): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const maxWidth = useDisplay().contentWidth * 0.42;
  const typeLabel = t(`accounts.types.${account.type}`);
  return (
    <ListCard>
      <ListRow
        leading={<IconTile {...TYPE_TILES[account.type]} size="medium" />}
        title={account.name}
        subtitle={typeLabel}
        accessibilityLabel={t('accounts.rowLabel', {
          name: account.name,
          type: typeLabel,
          total: formatAmount(totals.total),
          cleared: formatAmount(totals.cleared),
        })}
        onPress={() => navigation.navigate('Register', { accountId: account.id })}
        onLongPress={() => navigation.navigate('AccountForm', { accountId: account.id })}
        trailing={
          <>
            <AmountText cents={totals.total} maxWidth={maxWidth} />
            <View style={[styles.cleared, { maxWidth }]}>
              <CellText variant="secondary" color="onSurfaceVariant">
                {t('accounts.cleared')}
              </CellText>
              <AmountText
                cents={totals.cleared}
                variant="secondary"
                color={totals.cleared < 0 ? 'error' : 'onSurfaceVariant'}
                maxWidth={maxWidth}
              />
            </View>
          </>
        }
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  cleared: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 4,
  },
});
