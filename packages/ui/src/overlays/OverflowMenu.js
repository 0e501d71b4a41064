import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconAction } from '../controls/IconAction';
import { ItemRow } from '../rows/ItemRow';
import { radii, spacing, TOUCH_TARGET } from '../theme/scales';
import { createThemedStyles } from '../theme/themeContext';
import { Overlay } from './Overlay';

const MENU_WIDTH = 264;

/** Right-aligns the menu with `anchor`, on the side of it that has more room. */
function getMenuPosition(anchor, window) {
  const paddingLeft = Math.max(spacing.sm, anchor.x + TOUCH_TARGET - MENU_WIDTH);
  return anchor.y < window.height / 2
    ? { paddingLeft, paddingTop: anchor.y + TOUCH_TARGET }
    : { paddingLeft, paddingBottom: window.height - anchor.y, justifyContent: 'flex-end' };
}

/** Falsy `items` are skipped, and nothing renders when none is left. */
export function OverflowMenu({ label = 'More actions', icon = 'dots-vertical', color, items }) {
  const styles = useStyles();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const anchorRef = useRef(null);
  const [anchor, setAnchor] = useState({ x: 0, y: 0 });
  const [isOpen, setIsOpen] = useState(false);
  const visibleItems = items.filter(Boolean);
  if (visibleItems.length === 0) return null;

  // Overlays are laid out inside the side insets, which a phone has in landscape.
  const measureAnchor = () =>
    anchorRef.current?.measureInWindow((x, y) => setAnchor({ x: x - insets.left, y }));

  function openMenu() {
    measureAnchor();
    setIsOpen(true);
  }

  return (
    <>
      <IconAction
        ref={anchorRef}
        icon={icon}
        color={color}
        label={label}
        aria-expanded={isOpen}
        onPressIn={measureAnchor}
        onPress={openMenu}
      />
      {isOpen && (
        <Overlay
          label={label}
          dimmed={false}
          onDismiss={() => setIsOpen(false)}
          style={[styles.position, getMenuPosition(anchor, window)]}
        >
          <View role="menu" aria-label={label} style={styles.menu}>
            <ScrollView keyboardShouldPersistTaps="handled">
              {visibleItems.map((item) => (
                <ItemRow
                  key={item.label}
                  role="menuitem"
                  title={item.label}
                  icon={item.icon}
                  danger={item.danger}
                  disabled={item.disabled}
                  chevron={false}
                  style={styles.item}
                  onPress={() => {
                    setIsOpen(false);
                    item.onPress();
                  }}
                />
              ))}
            </ScrollView>
          </View>
        </Overlay>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  position: { paddingVertical: spacing.xxl },
  menu: {
    width: MENU_WIDTH,
    flexShrink: 1,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.lg,
    borderColor: colors.line,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.raised,
  },
  item: { minHeight: TOUCH_TARGET },
}));
