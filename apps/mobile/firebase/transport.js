// Node runs this module in tests and benchmarks, so its relative imports name their extension.
import { canWriteDirectly } from '@callboard/core/operations';
import { disableNetwork, doc, enableNetwork } from 'firebase/firestore';
import { createFunctionCaller } from './createFunctionCaller.js';
import { fetchQuery, watchDocument, watchQuery } from './transportReads.js';
import { writeDirectly } from './transportWrites.js';

/** The transport of `@callboard/sync`. Only this module knows that there are two write routes. */
export function createFirebaseTransport({ firestore, functions }, identity) {
  const agencyRef = doc(firestore, 'agencies', identity.agencyId);
  const accountRef = doc(agencyRef, 'accounts', identity.userId);
  const callFunction = createFunctionCaller(functions);

  async function sendThroughFunction(operations) {
    const { results } = await callFunction('applyOperations', { operations });
    return results;
  }

  async function sendOperations(operations, getServerRecord) {
    const [operation] = operations;
    const record = getServerRecord(operation.collection, operation.recordId);
    if (operations.length > 1 || !canWriteDirectly(operation, record, identity.userId)) {
      return sendThroughFunction(operations);
    }
    try {
      const revision = await writeDirectly(agencyRef, identity, operation);
      return [{ operationId: operation.id, status: 'applied', revision }];
    } catch {
      // A denial gives no reason. The Function reads the receipt, then applies or explains.
      return sendThroughFunction(operations);
    }
  }

  return {
    sendOperations,
    getServerTime: async () => (await callFunction('getServerTime')).now,
    fetchQuery: (query) => fetchQuery(agencyRef, query),
    watchQuery: (query, observer) => watchQuery(agencyRef, query, observer),
    watchAgency: (observer) => watchDocument(agencyRef, observer),
    watchAccount: (observer) => watchDocument(accountRef, observer),
    // On a phone the SDK does not detect that the network is restored, and waits up to a minute.
    async reconnect() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
  };
}
