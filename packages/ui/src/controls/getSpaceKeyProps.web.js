/** react-native-web activates only role `button` with Space; switches, radios and tabs need it too. */
export function getSpaceKeyProps({ role, disabled, onPress }) {
  if (role === 'button' || role === 'link' || disabled) return null;
  return {
    onKeyDown(event) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress(event);
    },
  };
}
