import { useMemo, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { CORNER_RADII, FIELD_HEIGHT } from '../../constants/metrics';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useDisplay } from '../../hooks/useDisplay';
import { useSheet } from '../../hooks/useSheet';
import { createThemedStyles, usePalette } from '../../hooks/useTheme';
import { AppText, CellText } from '../common/AppText';
import { PillButton } from '../common/PillButton';
import { PressTarget } from '../common/PressTarget';
import { Icon } from '../icons/Icon';
import { useFieldStyles } from './fieldStyles';

export interface SelectOption<Value extends string> {
  label: string;
  value: Value;
}

interface Props<Value extends string> {
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Shown when no option has `value`. */
  placeholder?: string;
  isCompact?: boolean;
}

/**
 * The library supplies the option list. Its own trigger has no role or pressed state, so it is
 * hidden behind ours.
 */
export function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
  placeholder,
  isCompact = false,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const palette = usePalette();
  const { contentWidth } = useDisplay();
  const { showSheet } = useSheet();
  const dropdownRef = useRef<IDropdownRef>(null);
  // The library writes an `_index` property to each item.
  const items = useMemo(() => options.map(option => ({ ...option })), [options]);
  const selectedLabel = options.find(option => option.value === value)?.label ?? placeholder;

  // The list is a native modal, which would draw above the lock screen.
  useAppStateChange(() => dropdownRef.current?.close());

  async function openOptionSheet(): Promise<void> {
    const choice = await showSheet<Value>(closeSheet =>
      options.map(option => (
        <PillButton
          key={option.value}
          label={option.label}
          variant={option.value === value ? 'filled' : 'outlined'}
          onPress={() => closeSheet(option.value)}
        />
      )),
    );
    if (choice !== null) {
      onChange(choice);
    }
  }

  async function openList(): Promise<void> {
    Keyboard.dismiss();
    // VoiceOver sees the library's whole modal as one element.
    if (Platform.OS === 'ios' && (await AccessibilityInfo.isScreenReaderEnabled())) {
      openOptionSheet();
    } else {
      dropdownRef.current?.open();
    }
  }

  return (
    <View>
      <Dropdown
        ref={dropdownRef}
        mode="modal"
        dropdownPosition="bottom"
        data={items}
        labelField="label"
        valueField="value"
        value={value}
        onChange={item => onChange(item.value)}
        renderItem={(item, isSelected) => (
          <View accessible role="menuitem" aria-selected={isSelected} style={styles.option}>
            <AppText variant="input" style={styles.optionLabel}>
              {item.label}
            </AppText>
            {isSelected && <Icon name="check" size={20} color="primary" />}
          </View>
        )}
        renderRightIcon={() => null}
        selectedTextProps={{ 'aria-hidden': true, numberOfLines: 1 }}
        flatListProps={{
          accessibilityLabel: label,
          ListHeaderComponent: (
            <AppText role="heading" variant="sectionTitle" style={styles.listTitle}>
              {label}
            </AppText>
          ),
        }}
        autoScroll={false}
        activeColor={palette.primaryContainer}
        backgroundColor={palette.scrim}
        style={styles.hiddenTrigger}
        itemContainerStyle={styles.optionContainer}
        containerStyle={[styles.list, { width: Math.min(contentWidth, 400) }]}
      />
      <PressTarget
        aria-label={`${label}, ${selectedLabel}`}
        hitSlop={4}
        onPress={openList}
        style={[fieldStyles.box, isCompact && styles.compactTrigger]}
      >
        {isCompact ? (
          <CellText variant="label">{selectedLabel}</CellText>
        ) : (
          <AppText variant="input" numberOfLines={1} style={fieldStyles.text}>
            {selectedLabel}
          </AppText>
        )}
        <View style={fieldStyles.trailingIcon}>
          <Icon name="chevronDown" size={isCompact ? 16 : 20} color="onSurfaceVariant" />
        </View>
      </PressTarget>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  hiddenTrigger: { ...StyleSheet.absoluteFill, opacity: 0 },
  compactTrigger: {
    gap: 6,
    minHeight: 36,
    paddingLeft: 14,
    borderColor: palette.outlineVariant,
    borderRadius: CORNER_RADII.full,
  },
  list: {
    maxHeight: '80%',
    padding: 8,
    borderWidth: 1,
    borderColor: palette.outlineVariant,
    borderRadius: CORNER_RADII.hero,
    backgroundColor: palette.surface,
  },
  listTitle: { paddingHorizontal: 14, paddingVertical: 12 },
  optionContainer: { borderRadius: CORNER_RADII.button },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  optionLabel: { flex: 1 },
}));
