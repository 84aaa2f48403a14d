import { CARD_PADDING, CORNER_RADII, FIELD_HEIGHT } from '../../constants/metrics';
import { TEXT_STYLES } from '../../constants/textStyles';
import { createThemedStyles } from '../../hooks/useTheme';

export const useFieldStyles = createThemedStyles(palette => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: FIELD_HEIGHT,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: CORNER_RADII.field,
    backgroundColor: palette.surface,
  },
  focusedBox: { borderColor: palette.primary, boxShadow: `0 0 0 1px ${palette.primary}` },
  invalidBox: { borderColor: palette.error, boxShadow: `0 0 0 1px ${palette.error}` },
  // No lineHeight: it misaligns the text of a single-line input on iOS.
  text: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
    fontFamily: TEXT_STYLES.input.fontFamily,
    fontSize: TEXT_STYLES.input.fontSize,
    color: palette.onSurface,
  },
  input: { alignSelf: 'stretch' },
  multilineInput: { minHeight: 110, paddingVertical: CARD_PADDING, verticalAlign: 'top' },
  trailingIcon: { paddingRight: CARD_PADDING },
}));
