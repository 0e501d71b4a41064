/** Returns a function that runs async tasks one at a time, in the order of the calls. */
export function createMutex() {
  let previousTask = Promise.resolve();
  return function runExclusive(task) {
    const result = previousTask.then(task);
    previousTask = result.catch(() => {});
    return result;
  };
}
