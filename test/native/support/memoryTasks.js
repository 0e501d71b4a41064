// Background tasks in memory. A task's trigger is 'push' or 'interval'.
const executorsByName = new Map();
const triggersByName = new Map();

export const taskManager = {
  defineTask: (taskName, executor) => executorsByName.set(taskName, executor),
  isTaskRegisteredAsync: async (taskName) => triggersByName.has(taskName),
};

export function createTaskScheduler(trigger) {
  return {
    registerTaskAsync: async (taskName) => triggersByName.set(taskName, trigger),
    unregisterTaskAsync: async (taskName) => triggersByName.delete(taskName),
  };
}

/** Runs the tasks that are registered for `trigger`, as the system would. */
export async function runBackgroundTasks(trigger) {
  for (const [taskName, taskTrigger] of [...triggersByName]) {
    if (taskTrigger === trigger) await executorsByName.get(taskName)();
  }
}
