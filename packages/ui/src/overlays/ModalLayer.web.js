import { Modal } from 'react-native';

/** The browser's Modal traps focus, restores it afterwards and calls `onDismiss` on Escape. */
export function ModalLayer({ label, onDismiss, children }) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
