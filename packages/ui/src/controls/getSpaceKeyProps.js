/** iOS and Android activate a focused control of any role from a hardware keyboard. */
export function getSpaceKeyProps() {
  return null;
}
