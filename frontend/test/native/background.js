// The system's scheduler of background work.
const defined = new Map();

/** The tasks that the system would run, with their options. */
export const scheduled = new Map();

/** Runs them as the system does, with or without the app on screen, and gives their results. */
export const runScheduled = () =>
  Promise.all([...scheduled.keys()].map((name) => defined.get(name)({})));

export const taskManager = { defineTask: (name, work) => defined.set(name, work) };

export const backgroundTask = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  async registerTaskAsync(name, options) {
    if (!defined.has(name)) throw new Error(`Task '${name}' is not defined.`);
    scheduled.set(name, options);
  },
  unregisterTaskAsync: async (name) => void scheduled.delete(name),
};
