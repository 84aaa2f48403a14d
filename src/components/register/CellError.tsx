import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CORNER_RADII } from '../../constants/metrics';
import { MAX_DESCRIPTION_LENGTH } from '../../domain/limits';
import { normalizeDescription } from '../../domain/register/cells';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles } from '../../hooks/useTheme';
import { t } from '../../i18n';
import type { ActiveCell } from '../../store/slices/register';
import { CellText } from '../common/AppText';
import { validateLength, validateOptionalAmount } from '../forms/validators';
import { Icon } from '../icons/Icon';

function getErrorMessage({ column, text }: ActiveCell): string | undefined {
  return column === 'description'
    ? validateLength(normalizeDescription(text), MAX_DESCRIPTION_LENGTH)
    : (validateOptionalAmount(text) ?? t('register.amountRequired'));
}

export function CellError({ cell }: { cell: ActiveCell }): ReactNode {
  const styles = useStyles();
  const message = getErrorMessage(cell);
  useAnnouncement(message);
  return (
    <View style={styles.container}>
      <Icon name="circleAlert" size={16} color="error" />
      <CellText variant="secondary" color="error" numberOfLines={2} style={styles.message}>
        {message}
      </CellText>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  container: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 10,
    borderRadius: CORNER_RADII.field,
    backgroundColor: palette.errorContainer,
  },
  message: { flex: 1 },
}));
