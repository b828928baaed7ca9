/**
 * Where a run that starts at `from` ends.
 *
 * @param {RegExp} run Sticky, and able to match nothing.
 */
export function endOfRun(run, text, from) {
  run.lastIndex = from;
  run.test(text);
  return run.lastIndex;
}
