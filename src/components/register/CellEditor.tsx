import { createContext, useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import AutocompleteInput from 'react-native-autocomplete-input';
import { FONTS, TEXT_STYLES } from '../../constants/textStyles';
import type { TextColumn } from '../../domain/register/cells';
import { useCellCommit } from '../../hooks/register/useCellCommit';
import { useAppSelector, useAppStore } from '../../hooks/useAppStore';
import { createThemedStyles } from '../../hooks/useTheme';
import { selectSuggestions } from '../../store/selectors/register';
import { selectActiveCell, selectSelectedRowId, setCellText } from '../../store/slices/register';
import { openAmountCell } from '../../store/thunks/cells';
import { estimateTextWidth } from '../common/NumberText';
import { AppTextInput } from '../forms/AppTextInput';
import { CellError } from './CellError';
import { PANEL_MARGIN, type CellFrame, type GridLayout } from './gridLayout';
import { SuggestionList } from './SuggestionList';

/** The height under the edited row for its suggestions or error message. */
export const PanelHeightContext = createContext(0);

const INPUT_INSET = 7;

/** Extends `frame` to the left, so that a long amount stays whole while it is typed. */
function widenFrame(frame: CellFrame, minWidth: number): CellFrame {
  const right = frame.left + frame.width;
  const width = Math.min(right, Math.max(frame.width, minWidth));
  return { ...frame, left: right - width, width };
}

function renderTextInput(props: TextInputProps): ReactNode {
  return <AppTextInput {...props} />;
}

interface Props {
  rowId: string;
  rowNumber: number;
  column: TextColumn;
  layout: GridLayout;
}

/**
 * The input over the active cell. The row grows to contain the suggestions, because Android
 * delivers no scroll gesture outside a parent's bounds.
 */
export function CellEditor({ rowId, rowNumber, column, layout }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const store = useAppStore();
  const commitCell = useCellCommit();
  const cell = useAppSelector(selectActiveCell);
  const suggestions = useAppSelector(selectSuggestions);
  const panelHeight = useContext(PanelHeightContext);
  if (!cell) {
    return null;
  }

  const isDescription = column === 'description';
  const fontSize = TEXT_STYLES.body.fontSize * layout.fontScale;
  const textWidth = isDescription ? 0 : estimateTextWidth(cell.text, 'body') * fontSize;
  const frame = widenFrame(layout.frames[column], textWidth + 2 * INPUT_INSET);
  const panelFrame = {
    top: layout.rowHeight + PANEL_MARGIN,
    left: layout.frames.description.left,
    height: Math.max(0, panelHeight - 2 * PANEL_MARGIN),
  };

  function handleSubmit(): void {
    if (commitCell() && isDescription) {
      store.dispatch(openAmountCell());
    }
  }

  function handleBlur(): void {
    // The blur event can arrive after another cell has opened.
    const state = store.getState();
    if (selectSelectedRowId(state) === rowId && selectActiveCell(state)?.column === column) {
      commitCell();
    }
  }

  return (
    <>
      <View style={[{ height: panelHeight }, panelHeight > 0 && styles.panelArea]} />
      <AutocompleteInput
        aria-label={t(`register.inputs.${column}`, { rowNumber })}
        autoFocus
        autoCorrect={false}
        allowFontScaling={false}
        keyboardType={isDescription ? 'default' : 'decimal-pad'}
        returnKeyType={isDescription ? 'next' : undefined}
        selectTextOnFocus={!isDescription && !cell.isModified}
        submitBehavior="submit"
        placeholder={isDescription ? t('register.columns.description') : '0.00'}
        value={cell.text}
        onChangeText={text => store.dispatch(setCellText(text))}
        onSubmitEditing={handleSubmit}
        onBlur={handleBlur}
        data={suggestions}
        renderTextInput={renderTextInput}
        renderResultList={SuggestionList}
        containerStyle={styles.overlay}
        inputContainerStyle={[styles.inputFrame, frame, cell.hasError && styles.invalidFrame]}
        listContainerStyle={[styles.panel, panelFrame]}
        style={[styles.input, !isDescription && styles.amountInput, { fontSize }]}
      />
      {cell.hasError && (
        <View style={[styles.panel, panelFrame]}>
          <CellError cell={cell} />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(palette => ({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  panelArea: { borderBottomWidth: 1, borderColor: palette.outlineVariant },
  panel: { position: 'absolute', right: 12 },
  inputFrame: {
    position: 'absolute',
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: palette.primary,
    borderRadius: 6,
  },
  invalidFrame: { borderColor: palette.error },
  input: {
    width: '100%',
    height: '100%',
    paddingLeft: INPUT_INSET - 2,
    paddingRight: INPUT_INSET - 2,
    paddingVertical: 0,
    fontFamily: FONTS.regular,
    color: palette.onSurface,
    backgroundColor: palette.surface,
  },
  amountInput: { paddingLeft: 0, fontFamily: FONTS.medium, textAlign: 'right' },
}));
