const LIST_ROLES = { option: 'listbox', menuitem: 'menu' };
const ARROW_OFFSETS = { ArrowUp: -1, ArrowDown: 1 };

function focusSiblingItem(item, role, offset) {
  const items = [...item.closest(`[role=${LIST_ROLES[role]}]`).querySelectorAll(`[role=${role}]`)];
  items.at((items.indexOf(item) + offset) % items.length).focus();
}

/** Adds the keys that react-native-web lacks: Space beyond role `button`, and arrows in a list or menu. */
export function getKeyboardProps({ role, disabled, onPress }) {
  if (role === 'button' || role === 'link' || disabled) return null;
  return {
    onKeyDown(event) {
      if (event.key === ' ') {
        event.preventDefault();
        onPress(event);
      } else if (role in LIST_ROLES && event.key in ARROW_OFFSETS) {
        event.preventDefault();
        focusSiblingItem(event.currentTarget, role, ARROW_OFFSETS[event.key]);
      }
    },
  };
}
