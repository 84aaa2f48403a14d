import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type FlatListProps } from 'react-native';
import { CORNER_RADII } from '../../constants/metrics';
import { MAX_GRID_FONT_SCALE } from '../../constants/textStyles';
import { formatSignedAmount } from '../../domain/money';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { createThemedStyles } from '../../hooks/useTheme';
import { selectActiveCell } from '../../store/slices/register';
import { pickSuggestion, removeSuggestion } from '../../store/thunks/cells';
import type { QuickfillEntry } from '../../types/records';
import { AppText, CellText } from '../common/AppText';
import { NumberText } from '../common/NumberText';
import { PressTarget } from '../common/PressTarget';
import { showToast } from '../common/toast';
import { Icon } from '../icons/Icon';
import { SUGGESTION_HEIGHT } from './gridLayout';

/** Replaces the autocomplete library's default list, which would nest one FlatList in another. */
export function SuggestionList({ data }: FlatListProps<QuickfillEntry>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const prefixLength = useAppSelector(state => selectActiveCell(state)?.text.trim().length ?? 0);

  function handleLongPress(entry: QuickfillEntry): void {
    dispatch(removeSuggestion(entry));
    showToast({ icon: 'zap', message: t('register.quickfill.removed') }, 'top');
  }

  return (
    <View style={styles.card}>
      <ScrollView nestedScrollEnabled keyboardShouldPersistTaps="always">
        {Array.from(data ?? [], (entry, index) => {
          const amount = formatSignedAmount(entry.lastDeposit - entry.lastDeduction);
          return (
            <PressTarget
              key={entry.id}
              aria-label={t('register.quickfill.label', { description: entry.description, amount })}
              accessibilityHint={t('register.quickfill.hint')}
              onPress={() => dispatch(pickSuggestion(entry))}
              onLongPress={() => handleLongPress(entry)}
              style={[styles.suggestion, index > 0 && styles.topBorder]}
            >
              <Icon name="zap" size={16} color="primary" />
              <CellText style={styles.description}>
                <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
                  {entry.description.slice(0, prefixLength)}
                </AppText>
                {entry.description.slice(prefixLength)}
              </CellText>
              <NumberText
                text={amount}
                variant="label"
                color={entry.lastDeposit > 0 ? 'success' : 'onSurface'}
                maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
              />
            </PressTarget>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  card: {
    flex: 1,
    borderWidth: 1,
    borderColor: palette.outlineVariant,
    borderRadius: CORNER_RADII.button,
    backgroundColor: palette.surface,
    boxShadow: `0 2px 5px ${palette.shadow}`,
  },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    height: SUGGESTION_HEIGHT,
    marginHorizontal: 14,
  },
  topBorder: { borderTopWidth: 1, borderColor: palette.outlineVariant },
  description: { flex: 1 },
}));
