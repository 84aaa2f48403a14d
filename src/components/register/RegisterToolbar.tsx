import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CORNER_RADII } from '../../constants/metrics';
import { MAX_TOOLBAR_FONT_SCALE } from '../../constants/textStyles';
import { useRepeatingPress, type PressHandlers } from '../../hooks/register/useRepeatingPress';
import { useRowDeletion } from '../../hooks/register/useRowDeletion';
import { useAppSelector, useAppStore } from '../../hooks/useAppStore';
import { createThemedStyles } from '../../hooks/useTheme';
import { selectDisplayedRows, selectSelectedIndex } from '../../store/selectors/register';
import { startNewRow } from '../../store/thunks/cells';
import { moveSelectedRow } from '../../store/thunks/rows';
import { CellText } from '../common/AppText';
import { PressTarget } from '../common/PressTarget';
import { Icon } from '../icons/Icon';

const BUTTON_ICONS = {
  insertAbove: 'insertAbove',
  insertBelow: 'insertBelow',
  notes: 'notebookPen',
  moveUp: 'arrowUp',
  moveDown: 'arrowDown',
  delete: 'trash',
} as const;

interface ToolbarButtonProps extends PressHandlers {
  name: keyof typeof BUTTON_ICONS;
  isEnabled?: boolean;
}

function ToolbarButton({ name, isEnabled = true, ...handlers }: ToolbarButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PressTarget
      {...handlers}
      aria-label={t(`register.toolbar.${name}.label`)}
      disabled={!isEnabled}
      style={useStyles().button}
    >
      <Icon name={BUTTON_ICONS[name]} />
      <CellText variant="toolbar" maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}>
        {t(`register.toolbar.${name}.caption`)}
      </CellText>
    </PressTarget>
  );
}

interface Props {
  width: number;
  onOpenNotes: () => void;
}

export function RegisterToolbar({ width, onOpenNotes }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dispatch, getState } = useAppStore();
  const deleteRow = useRowDeletion();
  const hasSelection = useAppSelector(state => selectSelectedIndex(state) !== -1);
  const isFirstRow = useAppSelector(state => selectSelectedIndex(state) === 0);
  const isLastRow = useAppSelector(
    state => selectSelectedIndex(state) === selectDisplayedRows(state).length - 1,
  );

  function moveRowBy(offset: number, gestureId?: string): boolean {
    return dispatch(moveSelectedRow(selectSelectedIndex(getState()) + offset, gestureId));
  }
  const moveUpHandlers = useRepeatingPress(gestureId => moveRowBy(-1, gestureId));
  const moveDownHandlers = useRepeatingPress(gestureId => moveRowBy(1, gestureId));

  return (
    <View role="toolbar" style={[styles.toolbar, { width }]}>
      <ToolbarButton
        name="insertAbove"
        isEnabled={hasSelection}
        onPress={() => dispatch(startNewRow('above'))}
      />
      <ToolbarButton
        name="insertBelow"
        isEnabled={hasSelection}
        onPress={() => dispatch(startNewRow('below'))}
      />
      <ToolbarButton name="notes" onPress={onOpenNotes} />
      <PressTarget
        aria-label={t('register.toolbar.insertAtEnd')}
        onPress={() => dispatch(startNewRow('end'))}
        style={styles.addButton}
      >
        <Icon name="plus" size={28} color="onAccent" strokeWidth={2} />
      </PressTarget>
      <ToolbarButton name="moveUp" isEnabled={hasSelection && !isFirstRow} {...moveUpHandlers} />
      <ToolbarButton name="moveDown" isEnabled={hasSelection && !isLastRow} {...moveDownHandlers} />
      <ToolbarButton name="delete" isEnabled={hasSelection} onPress={deleteRow} />
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    height: 60,
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: palette.outlineVariant,
    borderRadius: CORNER_RADII.sheet,
    backgroundColor: palette.surface,
    boxShadow: `0 3px 12px ${palette.shadow}`,
  },
  button: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', gap: 3 },
  addButton: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: 3,
    borderRadius: CORNER_RADII.full,
    backgroundColor: palette.accent,
  },
}));
