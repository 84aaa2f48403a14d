import { memo, type ReactNode } from 'react';
import { MAX_GRID_FONT_SCALE } from '../../constants/textStyles';
import { createThemedStyles } from '../../hooks/useTheme';
import { t } from '../../i18n';
import { NumberText } from '../common/NumberText';
import { GridCell, type RowCellProps } from './GridCell';

export const RowNumberCell = memo(function RowNumberCellContent(
  props: RowCellProps & { isSelected: boolean },
): ReactNode {
  const styles = useStyles();
  const { rowNumber, layout, isSelected } = props;
  return (
    <GridCell
      {...props}
      column="rowNumber"
      label={t('register.cells.rowNumber', { rowNumber })}
      style={[styles.cell, isSelected && styles.selectedCell]}
    >
      <NumberText
        text={String(rowNumber)}
        variant="rowNumber"
        color={isSelected ? 'onAccent' : 'onSurfaceVariant'}
        maxWidth={layout.frames.rowNumber.width - 4}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      />
    </GridCell>
  );
});

const useStyles = createThemedStyles(palette => ({
  cell: { borderRightWidth: 1 },
  selectedCell: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
