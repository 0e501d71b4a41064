/** Names the dialog around `element`, for a Modal whose owner passes no props on to it. */
export function labelEnclosingModal(element, label) {
  element?.closest('[aria-modal]').setAttribute('aria-label', label);
}
