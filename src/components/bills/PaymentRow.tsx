import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findLinkedRow } from '../../domain/paymentLinks';
import { useAppSelector } from '../../hooks/useAppStore';
import { useDisplay } from '../../hooks/useDisplay';
import { formatDate } from '../../i18n/dateFormats';
import { selectAccount } from '../../store/selectors/accounts';
import { selectTables } from '../../store/slices/records';
import type { BillPayment } from '../../types/records';
import { Card, Divider } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { AmountText } from '../common/NumberText';

interface Props {
  payment: BillPayment;
  isFirst: boolean;
  isLast: boolean;
  onDelete: () => void;
}

/** One segment of the payment history card, which is virtualized. */
export function PaymentRow({ payment, isFirst, isLast, onDelete }: Props): ReactNode {
  const { t } = useTranslation();
  const { contentWidth } = useDisplay();
  const account = useAppSelector(state =>
    selectAccount(state, findLinkedRow(selectTables(state), payment)?.accountId ?? null),
  );
  const date = formatDate(payment.date, 'MMM d, yyyy');
  return (
    <Card style={[styles.segment, !isFirst && styles.openTop, !isLast && styles.openBottom]}>
      {!isFirst && <Divider />}
      <ListRow
        leading={<IconTile icon="check" tone="success" />}
        title={date}
        subtitle={
          account
            ? t('bills.detail.fromAccount', { name: account.name })
            : t('bills.detail.unlinked')
        }
        trailing={
          <View style={styles.trailing}>
            <AmountText
              cents={payment.amount}
              variant="bodyStrong"
              maxWidth={contentWidth * 0.27}
            />
            <IconButton
              icon="trash"
              variant="plain"
              color="onSurfaceVariant"
              label={t('bills.deletePayment.button', { date })}
              onPress={onDelete}
            />
          </View>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  segment: { paddingVertical: 0 },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  trailing: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
});
