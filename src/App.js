import { ExpoRoot } from "expo-router";
import { useState } from "react";

import { StoresContext } from "./state/context.js";
import { createStores } from "./state/index.js";

const routes = require.context("./app");

/** @param {{ services: import("./state/index.js").Services }} props */
export function App({ services }) {
  const [stores] = useState(() => createStores(services));
  return (
    <StoresContext value={stores}>
      <ExpoRoot context={routes} />
    </StoresContext>
  );
}
