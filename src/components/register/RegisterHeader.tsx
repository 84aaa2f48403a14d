import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_GRID_FONT_SCALE } from '../../constants/textStyles';
import { formatAmount } from '../../domain/money';
import { useCellCommit } from '../../hooks/register/useCellCommit';
import { useUndo } from '../../hooks/register/useUndo';
import { useAppSelector } from '../../hooks/useAppStore';
import { useDisplay } from '../../hooks/useDisplay';
import { selectRegisterTotals } from '../../store/selectors/register';
import { CellText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { AmountText } from '../common/NumberText';
import { ScreenHeader } from '../common/ScreenHeader';

/** The width of the margins, the four buttons and the word "Total". */
const RESERVED_WIDTH = 278;

interface Props {
  accountName: string;
  onSearch: () => void;
  onOpenMenu: () => void;
}

export function RegisterHeader({ accountName, onSearch, onOpenMenu }: Props): ReactNode {
  const { t } = useTranslation();
  const commitCell = useCellCommit();
  const { safeWidth } = useDisplay();
  const total = useAppSelector(state => selectRegisterTotals(state).total);
  const undoLatestStep = useUndo();

  const subtitle = (
    <View
      accessible
      aria-label={`${t('register.total')}, ${formatAmount(total)}`}
      style={styles.total}
    >
      <CellText variant="secondary" color="onSurfaceVariant" allowFontScaling={false}>
        {t('register.total')}
      </CellText>
      <AmountText
        cents={total}
        variant="label"
        maxWidth={safeWidth - RESERVED_WIDTH}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      />
    </View>
  );
  const actions = (
    <>
      <IconButton
        icon="undo"
        label={t('common.undo')}
        isDisabled={undoLatestStep === null}
        onPress={() => undoLatestStep?.()}
      />
      <IconButton
        icon="search"
        label={t('register.search.label')}
        onPress={() => commitCell() && onSearch()}
      />
      <IconButton icon="ellipsis" label={t('register.menu.label')} onPress={onOpenMenu} />
    </>
  );
  return (
    <ScreenHeader
      title={accountName}
      subtitle={subtitle}
      navigationButton="back"
      actions={actions}
    />
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
