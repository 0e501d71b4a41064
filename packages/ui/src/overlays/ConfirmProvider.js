import { createContext, useCallback, useContext, useState } from 'react';
import { AppDialog } from './AppDialog';

const ConfirmContext = createContext(null);

/** Returns `confirm({ title, message, confirmLabel, cancelLabel, danger })`, resolving to a boolean. */
export function useConfirm() {
  return useContext(ConfirmContext);
}

export function ConfirmProvider({ children }) {
  const [requests, setRequests] = useState([]);
  const [request] = requests;

  const confirm = useCallback((options) => {
    return new Promise((resolve) => setRequests((queue) => [...queue, { ...options, resolve }]));
  }, []);

  function answerRequest(isConfirmed) {
    setRequests((queue) => queue.filter((queuedRequest) => queuedRequest !== request));
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <AppDialog
          visible
          title={request.title}
          message={request.message}
          onDismiss={() => answerRequest(false)}
          actions={[
            { label: request.cancelLabel ?? 'Cancel', onPress: () => answerRequest(false) },
            {
              label: request.confirmLabel ?? 'OK',
              variant: request.danger ? 'danger' : 'primary',
              onPress: () => answerRequest(true),
            },
          ]}
        />
      )}
    </ConfirmContext>
  );
}
