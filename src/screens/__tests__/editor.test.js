import { act, fireEvent, screen } from "expo-router/testing-library";
import { AppState } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { createFakeServices } from "../../../test/fake-services.js";
import { elapse, press, renderApp, type } from "../../../test/render-app.js";

const input = () => screen.getByLabelText("JSON input");
const generateButton = () => screen.queryByRole("button", { name: "Generate" });
const showKeyboard = (isVisible) =>
  useKeyboardState.mockImplementation((select) => select({ isVisible }));

beforeEach(() => showKeyboard(false));

test("the strip, the root name and Generate follow the input", async () => {
  await renderApp();
  expect(screen.getByText("Waiting for JSON")).toBeVisible();
  expect(generateButton()).toBeDisabled();

  await type("JSON input", '{"a":1,}');
  expect(screen.getByText("Line 1, col 8: Trailing comma")).toBeVisible();
  expect(generateButton()).toBeDisabled();

  await type("JSON input", '{"a":1}');
  expect(screen.getByText("Valid JSON")).toBeVisible();
  expect(generateButton()).toBeEnabled();

  await type("Root class", "1st");
  expect(screen.getByText("Start with A–Z")).toBeVisible();
  expect(generateButton()).toBeDisabled();
});

test("the keyboard types verbatim, and its bar replaces the selection", async () => {
  showKeyboard(true);
  await renderApp();
  expect(input().props).toMatchObject({
    keyboardType: "ascii-capable",
    autoCorrect: false,
    smartInsertDelete: false,
  });
  fireEvent(input(), "focus");
  expect(generateButton()).toBeNull();

  await type("JSON input", "[old]");
  fireEvent(input(), "selectionChange", {
    nativeEvent: { selection: { start: 1, end: 4 } },
  });
  for (const key of ["true", ",", "Tab"]) await press(key);
  expect(input()).toHaveDisplayValue("[true,  ]", {
    normalizer: (text) => text,
  });
  await elapse(1);
  expect(input().props.selection).toBeUndefined();
});

test("Paste, Minify, Import and Clear change the text, and Undo brings it back", async () => {
  const { clipboard, picker } = await renderApp();
  clipboard.text = "[ 3.0 ]";
  await press("Paste from the clipboard");
  await press("Minify");
  expect(input()).toHaveDisplayValue("[3.0]");

  picker.offer("a.txt", '"é"');
  await press("Import file");
  await press("Clear");
  expect(screen.getByText("Paste an API response")).toBeVisible();
  await press("Undo");
  expect(input()).toHaveDisplayValue('"é"');

  picker.offer("b.json", Buffer.from('"é"', "latin1"));
  await press("Import file");
  expect(
    screen.getByText("Could not read file: it is not UTF-8 text"),
  ).toBeVisible();
});

test("a large payload is corrected in an excerpt", async () => {
  const { clipboard, stores } = await renderApp();
  const rows = "1,\n".repeat(30000);
  clipboard.text = `[${rows}oops,\n${rows}1]`;
  await press("Paste from the clipboard");
  expect(screen.queryByLabelText("JSON input")).toBeNull();

  await press(/^Line 30001, col 1/);
  expect(input().props.value.length).toBeLessThan(4096);
  await type("JSON input", input().props.value.replace("oops", "2"));
  expect(stores.editor.getState().json === `[${rows}2,\n${rows}1]`).toBe(true);
  expect(screen.getByText("Valid JSON")).toBeVisible();
});

test("typing past the size of a large payload keeps the input", async () => {
  await renderApp();
  const full = "1".repeat(32 * 1024);
  await type("JSON input", full);
  await type("JSON input", `${full}2`);
  expect(input().props.value).toHaveLength(full.length + 1);
});

test("the spinner comes after 200 ms", async () => {
  const { stores } = await renderApp();
  act(() => stores.output.setState({ isGenerating: true }));
  await elapse(199);
  expect(screen.queryByLabelText("Working")).toBeNull();
  await elapse(2);
  expect(screen.getByLabelText("Working")).toBeVisible();
});

test("going to the background saves the draft with no timer", async () => {
  const { keyValue } = await renderApp();
  fireEvent.changeText(input(), "[7]");
  const listeners = AppState.addEventListener.mock.calls.filter(
    ([event]) => event === "change",
  );
  await act(async () => listeners.at(-1)[1]("background"));
  expect([...keyValue.values.values()]).toContain('"[7]"');

  screen.unmount();
  await renderApp({ services: createFakeServices(keyValue) });
  expect(input()).toHaveDisplayValue("[7]");
});

test("an unexpected error shows a recovery screen, and the draft survives it", async () => {
  const logged = jest.spyOn(console, "error").mockImplementation(() => {});
  await renderApp();
  await type("JSON input", "[7]");
  useKeyboardState.mockImplementation(() => {
    throw new Error("Unexpected");
  });
  fireEvent(input(), "focus");
  expect(screen.getByText("Something went wrong")).toBeVisible();

  showKeyboard(false);
  await press("Try again");
  expect(input()).toHaveDisplayValue("[7]");
  logged.mockRestore();
});
