import { createScope } from '../support/scope.js';
import { getUncoveredSelectors, isWholeInWindow } from './selections.js';
import { createSession } from './session.js';

/** Follows the account and the agency, and restarts the session when they replace a replica. */
export function createReplicator(context) {
  const { copy, identity, transport, retryRunner, scope, onChange } = context;
  const receivedDocuments = new Set();
  let sessionScope = null;
  let sessionReplicas = [];
  let session = null;

  function stopSession() {
    session = null;
    sessionScope?.close();
    sessionScope = null;
  }

  async function startSession() {
    const ownScope = createScope(scope);
    sessionScope = ownScope;
    sessionReplicas = copy.getReplicas();
    const serverTime = await retryRunner.runTask(ownScope, () => transport.getServerTime());
    if (ownScope.isClosed) return;
    session = createSession(context, { scope: ownScope, serverTime });
    session.syncReplicas();
    onChange();
  }

  function hasCurrentSession() {
    const replicas = copy.getReplicas();
    return (
      sessionScope !== null &&
      replicas.length === sessionReplicas.length &&
      replicas.every((replica) => sessionReplicas.includes(replica))
    );
  }

  function updateSession() {
    const isInactive = receivedDocuments.has('account') && copy.state.account.state !== 'active';
    // The agency comes first too: its `purgedThrough` decides whether the cursors are still valid.
    const hasBothDocuments = receivedDocuments.has('account') && receivedDocuments.has('agency');
    if (isInactive || (hasBothDocuments && copy.isUpdateRequired())) {
      stopSession();
      copy.state.isReady = true;
    } else if (hasBothDocuments && !hasCurrentSession()) {
      stopSession();
      startSession();
    }
    onChange();
  }

  let agencyScope = null;

  // Only an active account may read the agency.
  function updateAgencyListener() {
    if (copy.state.account.state !== 'active') {
      agencyScope?.close();
      agencyScope = null;
      receivedDocuments.delete('agency');
    } else if (!agencyScope) {
      agencyScope = createScope(scope);
      retryRunner.runListener(agencyScope, transport.watchAgency, (agency) => {
        if (agency) copy.setAgency(agency);
        receivedDocuments.add('agency');
        updateSession();
      });
    }
  }

  function handleAccount(account) {
    const { userId: id, agencyId } = identity;
    copy.setAccount(account ?? { id, agencyId, state: 'disabled', role: 'talent', grants: [] });
    receivedDocuments.add('account');
    updateAgencyListener();
    updateSession();
  }

  function isSelectionLoaded(selector) {
    const { isReady, windowStart } = copy.state;
    const isLoadedIn = (replica) => {
      const selections = session?.getLoadedSelections(replica) ?? [];
      const coverage = { source: replica.source, windowStart, selections };
      return (
        isWholeInWindow(replica, selector) && getUncoveredSelectors(coverage, selector).length === 0
      );
    };
    return isReady && copy.getReplicas(selector.collection).every(isLoadedIn);
  }

  /** Returns the fraction of the first load that has arrived, or null when none is in progress. */
  function getProgress() {
    const isLoaded = copy.state.isReady && copy.getReplicas().every((replica) => replica.isLoaded);
    return isLoaded ? null : (session?.getProgress() ?? 0);
  }

  return {
    /** `onConnectionChange(isConnected)` follows the state of the account's listener. */
    startListening(onConnectionChange) {
      const subscribe = (observer) => transport.watchAccount({ ...observer, onConnectionChange });
      retryRunner.runListener(scope, subscribe, handleAccount);
    },
    requestSelection: (selector) => session?.requestSelection(selector),
    isSelectionLoaded,
    getProgress,
    isSynced: () => Boolean(session?.isComplete()),
  };
}
