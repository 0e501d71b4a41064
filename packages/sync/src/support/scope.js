/** The lifetime of a group of listeners, timers and tasks. Closing a scope closes its children. */
export function createScope(parentScope) {
  const cleanups = new Set();
  let detachFromParent;
  const scope = {
    isClosed: false,

    /** Registers `cleanup`, and returns a function that unregisters it. */
    onClose(cleanup) {
      if (scope.isClosed) cleanup();
      else cleanups.add(cleanup);
      return () => cleanups.delete(cleanup);
    },

    close() {
      scope.isClosed = true;
      detachFromParent?.();
      for (const cleanup of [...cleanups]) cleanup();
      cleanups.clear();
    },
  };
  if (parentScope) detachFromParent = parentScope.onClose(scope.close);
  return scope;
}
