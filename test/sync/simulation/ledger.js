/**
 * What the users did and what the server did, recorded outside the engine.
 * A save is `{ device, intent, token, order, outcome, commitIndexes }`, where `outcome` is 'saved',
 * 'rejected', or 'interrupted' if the app was killed before Save returned.
 */
export function createLedger() {
  const saves = [];
  const savesByOperationId = new Map();
  // Saves in the order of their commits, and the string 'purge' where a purge ran.
  const commits = [];
  let orderCount = 0;
  // The id of a retry is the first id with a suffix.
  const getSave = (operationId) => savesByOperationId.get(operationId.split('_')[0]);

  return {
    saves,
    commits,
    failures: [],
    getSave,
    getNextOrder: () => ++orderCount,
    recordPurge: () => commits.push('purge'),

    recordSave(fields) {
      const save = { ...fields, order: ++orderCount, commitIndexes: [] };
      saves.push(save);
      return save;
    },

    /** `candidateIds` are the ids that the device generated while saving: one is the operation's. */
    recordOperationIds(save, candidateIds) {
      for (const id of candidateIds) savesByOperationId.set(id, save);
    },

    /** Returns `server` with a record of each operation that it applies or refuses. */
    observeServer(server) {
      function applyOperations(userId, operations) {
        const replayedIds = operations.map(({ id }) => id).filter(server.hasReceipt);
        const results = server.applyOperations(userId, operations);
        for (const { operationId, status } of results) {
          const save = getSave(operationId);
          if (status === 'refused') save.wasRefused = true;
          if (status === 'refused' || replayedIds.includes(operationId)) continue;
          save.commitIndexes.push(commits.length);
          commits.push(save);
        }
        return results;
      }
      return { ...server, applyOperations };
    },
  };
}
