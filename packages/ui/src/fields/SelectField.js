import { createContext, useContext, useId, useMemo, useRef, useState } from 'react';
import { Platform, StatusBar, useWindowDimensions, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { radii, spacing, TOUCH_TARGET } from '../theme/scales';
import { createThemedStyles } from '../theme/themeContext';
import { FieldButton } from './FieldButton';
import { FieldFrame } from './FieldFrame';
import { useOptionRef } from './useOptionRef';

const NONE_OPTION = { value: null, label: 'None' };
const MAX_LIST_HEIGHT = 6.5 * TOUCH_TARGET;

// iOS and Android have no listbox role.
const LIST_ROLE = Platform.select({ web: 'listbox', default: 'list' });

const SelectionContext = createContext(null);

// Replaces the library's row, which has no role or selected state.
function OptionCell({ item: option, index, onLayout }) {
  const styles = useStyles();
  const { label, selectedIndex, selectOption } = useContext(SelectionContext);
  const isSelected = index === selectedIndex;
  const hasInitialFocus = index === Math.max(selectedIndex, 0);
  return (
    <Touchable
      ref={useOptionRef({ listLabel: label, hasInitialFocus })}
      role="option"
      aria-selected={isSelected}
      onLayout={onLayout}
      onPress={() => selectOption(option)}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <AppText style={styles.fill}>{option.label}</AppText>
      {isSelected && <Icon name="check" size={18} color="primary" />}
    </Touchable>
  );
}

/** `options` is `[{ value, label }]`. With `clearable`, a first option "None" selects null. */
export function SelectField({
  label,
  options,
  value,
  onChange,
  placeholder = 'Choose',
  clearable = false,
  disabled,
  ref,
  'aria-label': accessibleName = label,
  ...frameProps
}) {
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const listId = useId();
  const anchorRef = useRef(null);
  const dropdownRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);
  const [listPosition, setListPosition] = useState('bottom');

  // The library writes an index into each item, so it gets copies.
  const items = useMemo(
    () => (clearable ? [NONE_OPTION, ...options] : options).map((option) => ({ ...option })),
    [clearable, options],
  );
  const selectedIndex = items.findIndex((option) => option.value === value);

  function openList() {
    // The library opens upwards only within 100 points of the edge, which leaves a sliver of list.
    anchorRef.current.measureInWindow((x, y) =>
      setListPosition(y > windowHeight * 0.55 ? 'top' : 'bottom'),
    );
    dropdownRef.current.open();
  }

  function selectOption(option) {
    dropdownRef.current.close();
    onChange(option.value);
  }

  return (
    <FieldFrame label={label} isFocused={isOpen} disabled={disabled} {...frameProps}>
      <View ref={anchorRef} collapsable={false} style={styles.anchor}>
        <SelectionContext value={{ label: accessibleName, selectedIndex, selectOption }}>
          <Dropdown
            ref={dropdownRef}
            mode="auto"
            data={items}
            labelField="label"
            valueField="value"
            autoScroll={false}
            inverted={false}
            dropdownPosition={listPosition}
            maxHeight={MAX_LIST_HEIGHT}
            onChange={selectOption}
            onFocus={() => setIsOpen(true)}
            onBlur={() => setIsOpen(false)}
            placeholder=""
            renderRightIcon={() => null}
            flatListProps={{
              id: listId,
              role: LIST_ROLE,
              accessibilityLabel: accessibleName,
              CellRendererComponent: OptionCell,
            }}
            style={styles.fill}
            containerStyle={styles.list}
          />
        </SelectionContext>
      </View>
      <FieldButton
        ref={ref}
        role="combobox"
        aria-expanded={isOpen}
        aria-controls={isOpen ? listId : undefined}
        label={accessibleName}
        valueText={options.find((option) => option.value === value)?.label}
        placeholder={placeholder}
        icon={isOpen ? 'menu-up' : 'menu-down'}
        disabled={disabled}
        onPress={openList}
      />
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  // The library's own trigger has no role or state, so it only anchors the list. In a browser,
  // `visibility` also removes it from the tab order.
  anchor: { position: 'absolute', inset: 0, visibility: 'hidden' },
  fill: { flex: 1 },
  list: {
    // The library adds Android's status bar to a position that, edge to edge, already includes it.
    top: -(StatusBar.currentHeight ?? 0),
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.md,
    borderColor: colors.line,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.raised,
  },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    outlineOffset: -2,
  },
  selectedOption: { backgroundColor: colors.primaryContainer },
}));
