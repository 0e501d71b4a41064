/** Returns the styles of a touch `target` at `frame`, and of the `block` drawn `insets` inside it. */
export function getBlockFrames(frame, { top = 0, right = 0, bottom = 0, left = 0 }) {
  return {
    target: { position: 'absolute', ...frame },
    block: {
      top: frame.top + top,
      left: frame.left + left,
      width: frame.width - left - right,
      height: frame.height - top - bottom,
    },
  };
}
