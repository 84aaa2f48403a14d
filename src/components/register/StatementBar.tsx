import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TONES } from '../../constants/colors';
import { formatAmount } from '../../domain/money';
import type { StatementHint } from '../../domain/register/statement';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { usePalette } from '../../hooks/useTheme';
import { selectStatementMatch } from '../../store/selectors/register';
import { setSelectedRow } from '../../store/slices/register';
import { clearStatementBalance } from '../../store/slices/statements';
import { CellText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { PressTarget } from '../common/PressTarget';
import { Icon } from '../icons/Icon';

const MAX_HINT_DESCRIPTION_LENGTH = 24;

function truncateDescription(description: string): string {
  const characters = [...description];
  return characters.length > MAX_HINT_DESCRIPTION_LENGTH
    ? `${characters.slice(0, MAX_HINT_DESCRIPTION_LENGTH).join('')}…`
    : description;
}

interface Props {
  accountId: string;
  onEditStatement: () => void;
}

/** Shows the difference from the statement being matched, and the row that would explain it. */
export function StatementBar({ accountId, onEditStatement }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const match = useAppSelector(selectStatementMatch);
  const title = match?.difference
    ? t('register.statement.difference', { amount: formatAmount(Math.abs(match.difference)) })
    : t('register.statement.matches');
  useAnnouncement(match ? title : undefined);
  if (!match) {
    return null;
  }

  function describeHint({ kind, row, rowIndex }: StatementHint): string {
    const rowName = t(`register.statement.${row.description ? 'describedRow' : 'row'}`, {
      rowNumber: rowIndex + 1,
      description: truncateDescription(row.description),
    });
    return t(`register.statement.hints.${kind}`, { rowName });
  }

  const { hint, balance } = match;
  const isMatched = match.difference === 0;
  const { foreground, background } = TONES[isMatched ? 'success' : 'warning'];
  const detail = hint
    ? describeHint(hint)
    : t(`register.statement.${isMatched ? 'matchedDetail' : 'unmatchedDetail'}`, {
        amount: formatAmount(balance),
      });

  return (
    <View style={[styles.bar, { backgroundColor: palette[background] }]}>
      <PressTarget
        aria-label={`${title}. ${detail}`}
        onPress={() => (hint ? dispatch(setSelectedRow(hint.row.id)) : onEditStatement())}
        style={styles.summary}
      >
        <Icon name={isMatched ? 'circleCheck' : 'scale'} size={20} color={foreground} />
        <View style={styles.text}>
          <CellText variant="bodyStrong" color={foreground} numberOfLines={2}>
            {title}
          </CellText>
          <CellText variant="secondary" color={foreground} numberOfLines={3}>
            {detail}
          </CellText>
        </View>
      </PressTarget>
      <IconButton
        icon="close"
        variant="plain"
        color={foreground}
        label={t('register.statement.stop')}
        onPress={() => dispatch(clearStatementBalance(accountId))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 16,
    paddingVertical: 9,
  },
  text: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 24 },
});
