import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import { t } from '../../i18n';
import { Icon } from '../icons/Icon';
import { GridCell, type RowCellProps } from './GridCell';

const FLAGS = [
  { flag: 'pending', icon: 'hourglass', iconColor: 'onAccent' },
  { flag: 'reconciled', icon: 'check', iconColor: 'onPrimary' },
] as const;

/** The P and R checkboxes of a row. */
export const FlagCells = memo(function FlagCellsContent(cellProps: RowCellProps): ReactNode {
  const styles = useStyles();
  const { row, rowNumber } = cellProps;
  return FLAGS.map(({ flag, icon, iconColor }) => (
    <GridCell
      key={flag}
      {...cellProps}
      column={flag}
      label={t(`register.cells.${flag}`, { rowNumber })}
      isChecked={row[flag]}
    >
      <View style={[styles.circle, row[flag] ? styles[flag] : styles.unchecked]}>
        {row[flag] && <Icon name={icon} size={13} color={iconColor} strokeWidth={2.75} />}
      </View>
    </GridCell>
  ));
});

const useStyles = createThemedStyles(palette => ({
  circle: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
  },
  unchecked: { borderWidth: 1, borderColor: palette.outlineStrong },
  pending: { backgroundColor: palette.accent },
  reconciled: { backgroundColor: palette.primary },
}));
