import assert from "node:assert/strict";
import { after, test } from "node:test";

import { startBrowser } from "./driver.js";

const browser = await startBrowser();
after(() => browser.stop());

/**
 * A test on a fresh install that can reach only the app's own files. Any other
 * request, and any console error, fails it.
 */
export function scenario(name, steps, contextOptions) {
  test(name, async () => {
    const app = await browser.install(contextOptions);
    try {
      await steps(app);
      assert.deepEqual(app.faults, []);
    } finally {
      await app.close();
    }
  });
}

/** Retries `check` until it stops throwing. */
export async function eventually(check) {
  for (let attempt = 1; ; attempt++) {
    try {
      return await check();
    } catch (error) {
      if (attempt === 200) throw error;
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
  }
}

export const expectInput = (app, text) =>
  eventually(async () => assert.equal(await app.input.inputValue(), text));
