import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountCard } from '../../components/accounts/AccountCard';
import { DueBillsCard } from '../../components/bills/DueBillsCard';
import { EmptyState } from '../../components/common/EmptyState';
import { HeroCard } from '../../components/common/HeroCard';
import { IconButton } from '../../components/common/IconButton';
import { PillButton } from '../../components/common/PillButton';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { RestoreButton } from '../../components/sync/RestoreButton';
import { SyncProgressCard } from '../../components/sync/SyncProgressCard';
import { formatAmount, sumAmounts } from '../../domain/money';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectAccountSummaries } from '../../store/selectors/accounts';
import type { ScreenProps } from '../../types/navigation';

export function AccountsScreen({ navigation }: ScreenProps<'Accounts'>): ReactNode {
  const { t } = useTranslation();
  const summaries = useFocusedSelector(selectAccountSummaries);
  const openAccountForm = (): void => navigation.navigate('AccountForm', {});

  if (summaries.length === 0) {
    return (
      <ScrollScreen title={t('accounts.title')} navigationButton="drawer">
        <SyncProgressCard />
        <DueBillsCard />
        <EmptyState
          icon="landmark"
          title={t('accounts.empty.title')}
          message={t('accounts.empty.message')}
        >
          <PillButton icon="plus" label={t('accounts.add')} onPress={openAccountForm} />
          <RestoreButton />
        </EmptyState>
      </ScrollScreen>
    );
  }

  const cleared = sumAmounts(summaries.map(({ totals }) => totals.cleared));
  const pending = sumAmounts(summaries.map(({ totals }) => totals.pending));
  return (
    <ScrollScreen
      title={t('accounts.title')}
      navigationButton="drawer"
      actions={
        <IconButton
          icon="plus"
          variant="accent"
          label={t('accounts.add')}
          onPress={openAccountForm}
        />
      }
    >
      <SyncProgressCard />
      <HeroCard
        label={t('accounts.total')}
        amount={cleared + pending}
        details={[
          { label: t('accounts.cleared'), value: formatAmount(cleared) },
          { label: t('accounts.pending'), value: formatAmount(pending) },
        ]}
      />
      <DueBillsCard />
      <SectionHeader title={t('accounts.listTitle')} />
      {summaries.map(summary => (
        <AccountCard key={summary.account.id} {...summary} />
      ))}
    </ScrollScreen>
  );
}
