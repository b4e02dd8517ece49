import { Failure } from "@utils/failure";

/**
 * Runs storage tasks one at a time, in the order given. A task that throws
 * rejects with `storage_failed` and does not hold up the next.
 */
export const createQueue = () => {
  let last = Promise.resolve();
  return async (task) => {
    const result = last.then(task, task);
    last = result;
    try {
      return await result;
    } catch (cause) {
      if (cause instanceof Failure) throw cause;
      throw new Failure("storage_failed", { cause });
    }
  };
};
