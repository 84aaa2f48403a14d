import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useCellCommit } from '../../hooks/register/useCellCommit';
import { useCellPress } from '../../hooks/register/useCellPress';
import { useGridLayout } from '../../hooks/register/useGridLayout';
import { useRegisterMenu } from '../../hooks/register/useRegisterMenu';
import { useAppSelector } from '../../hooks/useAppStore';
import { useBackButton } from '../../hooks/useBackButton';
import { useDisplay } from '../../hooks/useDisplay';
import { selectActiveCell } from '../../store/slices/register';
import type { Account } from '../../types/records';
import { ScreenFrame } from '../common/ScreenFrame';
import { GridFrame } from './GridFrame';
import { KeyboardBar } from './KeyboardBar';
import { RegisterFooter } from './RegisterFooter';
import { RegisterHeader } from './RegisterHeader';
import { RowDatePicker } from './RowDatePicker';
import { RowList } from './RowList';
import { StatementBar } from './StatementBar';

interface Props {
  account: Account;
  onSearch: () => void;
}

export function RegisterEditor({ account, onSearch }: Props): ReactNode {
  const navigation = useNavigation();
  const layout = useGridLayout();
  const { isShortWindow } = useDisplay();
  const editedColumn = useAppSelector(state => selectActiveCell(state)?.column ?? null);
  const [isDatePickerVisible, setIsDatePickerVisible] = useState(false);
  const showDatePicker = (): void => setIsDatePickerVisible(true);
  const handleCellPress = useCellPress(showDatePicker);
  const { openMenu, openStatementSheet } = useRegisterMenu(account);
  const commitCell = useCellCommit();
  useBackButton(useIsFocused() && editedColumn !== null, () => commitCell() || navigation.goBack());

  // In landscape the keyboard leaves room for the edited row only without the header.
  const header =
    isShortWindow && editedColumn !== null ? null : (
      <RegisterHeader accountName={account.name} onSearch={onSearch} onOpenMenu={openMenu} />
    );

  return (
    <ScreenFrame isFullWidth header={header}>
      <GridFrame
        layout={layout}
        renderRows={viewportHeight => (
          <RowList
            key={layout.rowHeight}
            layout={layout}
            viewportHeight={viewportHeight}
            onCellPress={handleCellPress}
          />
        )}
      />
      {editedColumn === null ? (
        <>
          <StatementBar accountId={account.id} onEditStatement={openStatementSheet} />
          <RegisterFooter
            isSingleLine={layout.isSingleLine}
            onOpenNotes={() => navigation.navigate('AccountNotes', { accountId: account.id })}
            onMatchStatement={openStatementSheet}
          />
        </>
      ) : (
        <KeyboardBar column={editedColumn} onEditDate={showDatePicker} />
      )}
      <RowDatePicker
        isVisible={isDatePickerVisible}
        onClose={() => setIsDatePickerVisible(false)}
      />
    </ScreenFrame>
  );
}
