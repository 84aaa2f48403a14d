import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../constants/metrics';
import { formatSignedAmount, sumAmounts } from '../../domain/money';
import { buildSearchIndex, searchRows } from '../../domain/register/search';
import { useGridLayout } from '../../hooks/register/useGridLayout';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useBackButton } from '../../hooks/useBackButton';
import { useStableCallback } from '../../hooks/useStableCallback';
import { selectDisplayedRows } from '../../store/selectors/register';
import { setSelectedRow } from '../../store/slices/register';
import { CellText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { ScreenFooter } from '../common/ScreenFooter';
import { ScreenFrame } from '../common/ScreenFrame';
import { AppTextInput } from '../forms/AppTextInput';
import { useFieldStyles } from '../forms/fieldStyles';
import { Icon } from '../icons/Icon';
import { GridFrame } from './GridFrame';
import { SearchResults } from './SearchResults';

/** Lists the matching rows, last first. Pressing one selects it and closes the search. */
export function RegisterSearch({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const fieldStyles = useFieldStyles();
  const layout = useGridLayout();
  const rows = useAppSelector(selectDisplayedRows);
  const [inputText, setInputText] = useState('');
  const query = useDeferredValue(inputText.trim());
  const searchIndex = useMemo(() => buildSearchIndex(rows), [rows]);
  const rowIndexes = useMemo(() => searchRows(searchIndex, query), [searchIndex, query]);
  const netAmount = sumAmounts(rowIndexes.map(index => searchIndex.netAmounts[index]));
  useBackButton(useIsFocused(), onClose);

  const showRow = useStableCallback((rowId: string) => {
    dispatch(setSelectedRow(rowId));
    onClose();
  });

  const header = (
    <>
      <View style={[fieldStyles.box, styles.field]}>
        <Icon name="search" size={18} color="onSurfaceVariant" />
        <AppTextInput
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          returnKeyType="search"
          aria-label={t('register.search.label')}
          placeholder={t('register.search.placeholder')}
          value={inputText}
          onChangeText={setInputText}
          style={[fieldStyles.text, fieldStyles.input, styles.input]}
        />
      </View>
      <IconButton icon="close" label={t('register.search.close')} onPress={onClose} />
    </>
  );

  return (
    <ScreenFrame isFullWidth header={header}>
      <GridFrame
        layout={layout}
        renderRows={viewportHeight => (
          <SearchResults
            query={query}
            rowIndexes={rowIndexes}
            layout={layout}
            viewportHeight={viewportHeight}
            onRowPress={showRow}
          />
        )}
      />
      <ScreenFooter>
        <CellText variant="label" color="onSurfaceVariant" isCentered aria-live="polite">
          {query === ''
            ? t('register.search.rowCount', { count: rows.length })
            : t('register.search.summary', {
                count: rowIndexes.length,
                amount: formatSignedAmount(netAmount),
              })}
        </CellText>
      </ScreenFooter>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, minHeight: TOUCH_TARGET_SIZE, paddingLeft: 14 },
  input: { paddingHorizontal: 10 },
});
