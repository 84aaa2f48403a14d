import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { ListCard } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { ProgressCard } from '../../components/common/ProgressCard';
import { ScreenIntro } from '../../components/common/ScreenIntro';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { Icon } from '../../components/icons/Icon';
import { EXPORT_SCOPES, type ExportScope } from '../../domain/csv/table';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectAccounts, selectRows } from '../../store/selectors/accounts';
import { selectBills, selectPayments } from '../../store/selectors/bills';
import { exportCsv } from '../../store/thunks/export';

const SCOPE_ICONS = { accounts: 'landmark', bills: 'receiptText', all: 'layers' } as const;

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [progress, setProgress] = useState<number | null>(null);
  const [failureReason, setFailureReason] = useState<string | null>(null);
  const accountRecordCount = useAppSelector(state =>
    selectAccounts(state).reduce((count, { id }) => count + 1 + selectRows(state, id).length, 0),
  );
  const billRecordCount = useAppSelector(
    state => selectBills(state).length + selectPayments(state).length,
  );
  const recordCounts = {
    accounts: accountRecordCount,
    bills: billRecordCount,
    all: accountRecordCount + billRecordCount,
  };

  async function exportScope(scope: ExportScope): Promise<void> {
    setFailureReason(null);
    setProgress(0);
    try {
      await dispatch(
        exportCsv(scope, recordCount => setProgress(recordCount / recordCounts[scope])),
      );
    } catch (error) {
      setFailureReason(error instanceof Error ? error.message : String(error));
    }
    setProgress(null);
  }

  if (recordCounts.all === 0) {
    return (
      <ScrollScreen title={t('settings.export.title')} navigationButton="back">
        <EmptyState
          icon="fileSpreadsheet"
          title={t('settings.export.nothing')}
          message={t('settings.export.nothingDetail')}
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen title={t('settings.export.title')} navigationButton="back">
      <ScreenIntro icon="fileSpreadsheet" message={t('settings.export.intro')} />
      {progress !== null && (
        <ProgressCard message={t('settings.export.progress')} fraction={progress} />
      )}
      {failureReason !== null && (
        <Banner tone="error" message={t('settings.export.failed', { reason: failureReason })} />
      )}
      <ListCard>
        {EXPORT_SCOPES.map(scope => (
          <ListRow
            key={scope}
            leading={<IconTile icon={SCOPE_ICONS[scope]} />}
            title={t(`settings.export.scopes.${scope}.title`)}
            subtitle={t(
              recordCounts[scope] > 0
                ? `settings.export.scopes.${scope}.detail`
                : 'settings.export.nothing',
            )}
            trailing={<Icon name="share" size={18} color="onSurfaceVariant" />}
            isDisabled={recordCounts[scope] === 0 || progress !== null}
            onPress={() => exportScope(scope)}
          />
        ))}
      </ListCard>
    </ScrollScreen>
  );
}
