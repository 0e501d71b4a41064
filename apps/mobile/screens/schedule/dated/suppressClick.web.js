const stopPropagation = (event) => event.stopPropagation();

/** Call at the end of a drag: a browser follows a mouse drag with a click on the dragged element. */
export function suppressClick() {
  window.addEventListener('click', stopPropagation, { capture: true });
  setTimeout(() => window.removeEventListener('click', stopPropagation, { capture: true }));
}
