// A phone has one JavaScript thread and no Worker, so long work is written as
// a generator that yields wherever it may be paused, and is run in slices here.

const SLICE_MS = 10;

/** How many small items (keys, lines) a loop handles between two yields. */
export const BATCH = 128;

/** The result of work whose signal was aborted. */
export const CANCELLED = Object.freeze({
  ok: false,
  error: Object.freeze({ message: "Cancelled" }),
});

/**
 * @template T
 * @param {Generator<void, T>} work
 * @param {AbortSignal} [signal]
 * @returns {Promise<T | typeof CANCELLED>}
 */
export async function runInSlices(work, signal) {
  while (!signal?.aborted) {
    const deadline = Date.now() + SLICE_MS;
    do {
      const step = work.next();
      if (step.done) return step.value;
    } while (Date.now() < deadline);
    await nextTask();
  }
  return CANCELLED;
}

/** Lets touches and frames through. React Native's `setImmediate` would not: it is a microtask. */
export function nextTask() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
