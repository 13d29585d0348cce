import pLimit from 'p-limit';

/**
 * Shares `slots` among owners. Each has at most `perOwner` tasks running or in the common queue, so
 * one who brings a hundred delays another by a round, not by a hundred.
 */
export function createTurns({ slots, perOwner }) {
  const common = pLimit(slots);
  const owners = new Map();
  return {
    isBusy: () => owners.size > 0,
    async take(owner, task) {
      if (!owners.has(owner)) owners.set(owner, { limit: pLimit(perOwner), tasks: 0 });
      const own = owners.get(owner);
      own.tasks += 1;
      try {
        return await own.limit(() => common(task));
      } finally {
        own.tasks -= 1;
        if (own.tasks === 0) owners.delete(owner);
      }
    },
  };
}
