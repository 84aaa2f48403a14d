import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CORNER_RADII } from '../../constants/metrics';
import { createThemedStyles } from '../../hooks/useTheme';
import { CellText } from '../common/AppText';
import { getCellAlignment } from './GridCell';
import { GRID_COLUMNS, type GridLayout } from './gridLayout';

const HEADER_PADDING = 6;

interface Props {
  layout: GridLayout;
  /** Called once the area under the column headers has been measured. */
  renderRows: (viewportHeight: number) => ReactNode;
}

/** The column headers and the viewport of the rows. */
export function GridFrame({ layout, renderRows }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [viewportHeight, setViewportHeight] = useState<number | null>(null);
  const scale = (layout.headerHeight - 2 * HEADER_PADDING) / layout.rowHeight;

  return (
    <>
      <View aria-hidden style={[styles.header, { height: layout.headerHeight }]}>
        {GRID_COLUMNS.map(column => {
          const { left, top, width, height } = layout.frames[column];
          const frame = { left, width, top: HEADER_PADDING + top * scale, height: height * scale };
          return (
            <View key={column} style={[styles.cell, frame, getCellAlignment(layout, column)]}>
              <CellText
                variant="badge"
                color={column === 'balance' ? 'onHero' : 'onHeroVariant'}
                allowFontScaling={layout.isSingleLine}
                style={styles.title}
              >
                {t(`register.columns.${column}`)}
              </CellText>
            </View>
          );
        })}
      </View>
      <View
        testID="register-viewport"
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        style={styles.viewport}
      >
        {viewportHeight !== null && renderRows(viewportHeight)}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(palette => ({
  header: {
    borderTopLeftRadius: CORNER_RADII.card,
    borderTopRightRadius: CORNER_RADII.card,
    backgroundColor: palette.hero,
  },
  cell: { position: 'absolute', justifyContent: 'center' },
  title: { fontSize: 11 },
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: palette.surface },
}));
