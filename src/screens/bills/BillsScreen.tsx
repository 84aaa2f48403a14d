import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BillList } from '../../components/bills/BillList';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { PillButton } from '../../components/common/PillButton';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectSortedBills } from '../../store/selectors/bills';
import type { ScreenProps } from '../../types/navigation';

export function BillsScreen({ navigation }: ScreenProps<'Bills'>): ReactNode {
  const { t } = useTranslation();
  const bills = useAppSelector(selectSortedBills);
  const openBillForm = (): void => navigation.navigate('BillForm', {});

  if (bills.length === 0) {
    return (
      <ScrollScreen title={t('bills.title')} navigationButton="drawer">
        <EmptyState
          icon="receiptText"
          title={t('bills.empty.title')}
          message={t('bills.empty.message')}
        >
          <PillButton icon="plus" label={t('bills.add')} onPress={openBillForm} />
        </EmptyState>
      </ScrollScreen>
    );
  }

  const addButton = (
    <IconButton icon="plus" variant="accent" label={t('bills.add')} onPress={openBillForm} />
  );
  return (
    <ScreenFrame
      header={
        <ScreenHeader title={t('bills.title')} navigationButton="drawer" actions={addButton} />
      }
    >
      <BillList bills={bills} />
    </ScreenFrame>
  );
}
