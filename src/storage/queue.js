/**
 * Makes a function that runs tasks one at a time, in the order of its calls. A
 * task that fails rejects its own promise and holds up no other.
 *
 * @returns {<T>(task: () => T | Promise<T>) => Promise<T>}
 */
export function createQueue() {
  let last = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}
