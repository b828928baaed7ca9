import { ExpoRoot } from "expo-router";

import { StoresContext } from "./state/context.js";
import { createStores } from "./state/index.js";

const routes = require.context("./app");

/**
 * Makes the root component. Its stores outlive it, because Android mounts it
 * anew when the system font or language changes, perhaps in the middle of a save.
 *
 * @param {import("./state/index.js").Services} services
 */
export function createApp(services) {
  const stores = createStores(services);
  return function App() {
    return (
      <StoresContext value={stores}>
        <ExpoRoot context={routes} />
      </StoresContext>
    );
  };
}
