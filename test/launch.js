// The app without its screens, under Jest's fake timers.

import { createFakeServices } from "./fake-services.js";
import { createStores } from "../src/state/index.js";

export const wait = (ms) => jest.advanceTimersByTimeAsync(ms);

/** Runs the clock until `work` and the writes behind it are done. */
export async function finish(work) {
  let isDone = false;
  const result = Promise.resolve(work).finally(() => (isDone = true));
  do await wait(1);
  while (!isDone);
  return result;
}

/** Launching again on the same `keyValue` is a relaunch after a kill. */
export async function launch(keyValue) {
  jest.clearAllTimers();
  const services = createFakeServices(keyValue);
  const stores = createStores(services);
  await finish(stores.launch());
  return {
    ...services,
    ...stores,
    messages: () =>
      stores.toasts.getState().visible.map(({ message }) => message),
    entries: () => stores.history.getState().records,
    saved: () => stores.snippets.getState().records,
    generate(json) {
      stores.editor.type(json);
      return finish(stores.output.generate());
    },
  };
}
