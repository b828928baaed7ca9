/** For work of which only the latest run counts: starting one aborts the last. */
export function createLatest() {
  let controller = null;
  const abort = () => controller?.abort();

  function start() {
    abort();
    controller = new AbortController();
    return controller.signal;
  }

  return { start, abort };
}
