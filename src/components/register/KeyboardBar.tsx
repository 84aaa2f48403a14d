import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CORNER_RADII } from '../../constants/metrics';
import type { TextColumn } from '../../domain/register/cells';
import { useCellCommit } from '../../hooks/register/useCellCommit';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useBottomInset } from '../../hooks/useBottomInset';
import { createThemedStyles } from '../../hooks/useTheme';
import {
  openAmountCell,
  openCell,
  startNextRow,
  switchAmountColumn,
} from '../../store/thunks/cells';
import { PillButton } from '../common/PillButton';
import { PressTarget } from '../common/PressTarget';
import { Icon } from '../icons/Icon';

interface Props {
  column: TextColumn;
  onEditDate: () => void;
}

/** Replaces the toolbar while a cell is edited; the decimal keypad has no return key on iOS. */
export function KeyboardBar({ column, onEditDate }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const commitCell = useCellCommit();
  const bottomInset = useBottomInset();
  const otherColumn = column === 'deposit' ? 'deduction' : 'deposit';

  function openPreviousCell(): void {
    if (column === 'description') {
      onEditDate();
    } else {
      dispatch(openCell('description'));
    }
  }

  return (
    <View role="toolbar" style={[styles.bar, { marginBottom: bottomInset }]}>
      <PressTarget
        aria-label={t('register.keyboardBar.previous')}
        hitSlop={4}
        onPress={() => commitCell() && openPreviousCell()}
        style={styles.previousButton}
      >
        <Icon name="chevronLeft" size={18} />
      </PressTarget>
      {column === 'description' ? (
        <PillButton
          isCompact
          variant="outlined"
          trailingIcon="chevronRight"
          label={t('register.keyboardBar.next')}
          onPress={() => commitCell() && dispatch(openAmountCell())}
        />
      ) : (
        <PillButton
          isCompact
          variant="outlined"
          icon="arrowLeftRight"
          label={t(`register.columns.${otherColumn}`)}
          accessibilityLabel={t(`register.keyboardBar.switchTo.${otherColumn}`)}
          onPress={() => dispatch(switchAmountColumn())}
        />
      )}
      <View style={styles.trailingButtons}>
        <PillButton
          isCompact
          variant="outlined"
          icon={column === 'description' ? 'plus' : undefined}
          label={t('register.keyboardBar.addAnother')}
          onPress={() => commitCell() && dispatch(startNextRow())}
        />
        <View>
          <PillButton isCompact label={t('common.done')} onPress={commitCell} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  bar: {
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderColor: palette.outline,
  },
  previousButton: {
    width: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: CORNER_RADII.full,
    backgroundColor: palette.surface,
  },
  trailingButtons: { flexDirection: 'row', flexShrink: 1, gap: 8, marginLeft: 'auto' },
}));
