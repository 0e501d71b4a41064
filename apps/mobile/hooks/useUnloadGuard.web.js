import { useEffect } from 'react';

/** Makes the browser ask before a reload or a closed tab discards unsaved input. */
export function useUnloadGuard(isDirty) {
  useEffect(() => {
    if (!isDirty) return undefined;
    const requestConfirmation = (event) => event.preventDefault();
    window.addEventListener('beforeunload', requestConfirmation);
    return () => window.removeEventListener('beforeunload', requestConfirmation);
  }, [isDirty]);
}
