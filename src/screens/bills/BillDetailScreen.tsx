import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { shallowEqual } from 'react-redux';
import { BillOverview } from '../../components/bills/BillOverview';
import { PaymentRow } from '../../components/bills/PaymentRow';
import { ListCard } from '../../components/common/Card';
import { DeletedRecordScreen } from '../../components/common/DeletedRecordScreen';
import { IconButton } from '../../components/common/IconButton';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { PillButton } from '../../components/common/PillButton';
import { ScreenFooter } from '../../components/common/ScreenFooter';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { usePaymentDeletion } from '../../hooks/bills/usePaymentDeletion';
import { useAppSelector } from '../../hooks/useAppStore';
import { useContentStyle } from '../../hooks/useContentStyle';
import { selectBill, selectBillPayments } from '../../store/selectors/bills';
import type { ScreenProps } from '../../types/navigation';

export function BillDetailScreen({ navigation, route }: ScreenProps<'BillDetail'>): ReactNode {
  const { t } = useTranslation();
  const { billId } = route.params;
  const bill = useAppSelector(state => selectBill(state, billId));
  const payments = useAppSelector(state => selectBillPayments(state, billId), shallowEqual);
  const requestPaymentDeletion = usePaymentDeletion();
  const contentStyle = useContentStyle(bill?.active);

  if (!bill) {
    return <DeletedRecordScreen recordType="bill" />;
  }

  const editButton = (
    <IconButton
      icon="pencil"
      label={t('bills.form.editTitle')}
      onPress={() => navigation.navigate('BillForm', { billId })}
    />
  );
  return (
    <ScreenFrame
      header={<ScreenHeader title={bill.payee} navigationButton="back" actions={editButton} />}
    >
      <FlatList
        data={payments}
        keyExtractor={payment => payment.id}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={<BillOverview bill={bill} />}
        ListEmptyComponent={
          <ListCard>
            <ListRow
              leading={<IconTile icon="receiptText" tone="neutral" />}
              title={t('bills.detail.noPayments')}
              subtitle={t('bills.detail.noPaymentsDetail')}
            />
          </ListCard>
        }
        renderItem={({ item: payment, index }) => (
          <PaymentRow
            payment={payment}
            isFirst={index === 0}
            isLast={index === payments.length - 1}
            onDelete={() => requestPaymentDeletion(bill, payment)}
          />
        )}
      />
      {bill.active && (
        <ScreenFooter>
          <PillButton
            label={t('bills.payment.title')}
            onPress={() => navigation.navigate('PaymentForm', { billId })}
          />
        </ScreenFooter>
      )}
    </ScreenFrame>
  );
}
