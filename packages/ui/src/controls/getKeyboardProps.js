/** iOS and Android themselves move and activate focus from a hardware keyboard. */
export function getKeyboardProps() {
  return null;
}
