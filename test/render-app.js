// The whole app under a phone's Jest preset, with its services in memory.

import {
  act,
  fireEvent,
  renderRouter,
  screen,
} from "expo-router/testing-library";

import { createFakeServices } from "./fake-services.js";
import { StoresContext } from "../src/state/context.js";
import { createStores } from "../src/state/index.js";

export async function renderApp({
  services = createFakeServices(),
  initialUrl,
} = {}) {
  const stores = createStores(services);
  const wrapper = ({ children }) => (
    <StoresContext value={stores}>{children}</StoresContext>
  );
  renderRouter("./src/app", { wrapper, initialUrl });
  await screen.findByText("Bracewright");
  return { ...services, stores };
}

export const elapse = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function press(name, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name }));
  await elapse(50);
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await elapse(310);
}
