import { act, fireEvent, screen } from "expo-router/testing-library";

import { elapse, press, renderApp, type } from "../../../test/render-app.js";
import { defaultOptions } from "../../generator/index.js";

const row = (name) => screen.queryByRole("button", { name });

async function perform(actionName, name) {
  fireEvent(row(name), "accessibilityAction", { nativeEvent: { actionName } });
  await elapse(50);
}

async function withHistory(rootNames) {
  const app = await renderApp();
  const source = {
    json: '{"a":1}',
    language: "kotlin",
    options: defaultOptions("kotlin"),
  };
  await act(() =>
    Promise.all(
      rootNames.map((rootName) =>
        app.stores.history.record({ ...source, rootName }),
      ),
    ),
  );
  return app;
}

test("history is bookmarked, filtered, deleted, cleared and opened", async () => {
  await withHistory(["Kept", "Gone"]);
  await press("History", "tab");
  await perform("bookmark", /^Kept/);
  await press("Bookmarked", "checkbox");
  expect(row(/^Gone/)).toBeNull();
  await press("Bookmarked", "checkbox");

  await perform("delete", /^Gone/);
  expect(row(/^Gone/)).toBeNull();
  await press("Undo");
  expect(row(/^Gone/)).toBeVisible();

  for (const name of [
    "History menu",
    "Clear all non-bookmarked entries",
    "Clear all",
  ])
    await press(name);
  expect(row(/^Gone/)).toBeNull();

  await press(/^Kept, Kotlin, bookmarked/);
  expect(screen.getByLabelText("Root class")).toHaveDisplayValue("Kept");
  expect(screen.getByRole("radio", { name: "Kotlin" })).toBeChecked();
});

test("a snippet is saved, duplicated, renamed, found and deleted", async () => {
  const { keyValue } = await renderApp();
  for (const name of ["Try an example", "Generate", "Save as snippet"])
    await press(name);
  await elapse(1000);
  keyValue.failsWrite = () => true;
  await press("Save");
  expect(screen.getByText("Couldn't save locally")).toBeVisible();
  keyValue.failsWrite = () => false;
  await press("Save");
  expect(screen.getByText("Saved")).toBeVisible();

  await press("Back");
  await press("Snippets", "tab");
  await perform("Duplicate", /^Root,/);
  await perform("Rename", /^Root copy/);
  await type("Name", "root");
  await press("Rename");
  expect(screen.getByText("Name already used")).toBeVisible();
  await type("Name", "Orders");
  await press("Rename");

  await type("Search", "ORD");
  expect(row(/^Root/)).toBeNull();
  await perform("Delete", /^Orders/);
  await press("Delete");
  expect(screen.getByText(/^No snippet has that name/)).toBeVisible();
});

test("a lower history limit asks before it deletes", async () => {
  const { stores } = await withHistory(
    Array.from({ length: 52 }, (_, n) => `Root${n}`),
  );
  const count = () => stores.history.getState().records.length;
  await press("Settings", "tab");
  await press("50", "radio");
  expect(screen.getByText(/deletes the oldest 2 entries/)).toBeVisible();
  await press("Cancel");
  expect([count(), stores.settings.getState().historyLimit]).toEqual([52, 100]);
  await press("50", "radio");
  await press("Delete");
  expect(count()).toBe(50);
});

test("settings take effect at once", async () => {
  await renderApp();
  await press("Settings", "tab");
  await press("Larger font");
  await press("Freezed", "radio");
  await type("Default root name", "Api");
  await press("Editor", "tab");
  expect(screen.getByLabelText("JSON input")).toHaveStyle({ fontSize: 15 });
  expect(screen.getByLabelText("Root class")).toHaveDisplayValue("Api");
  expect(screen.getByRole("radio", { name: "Freezed" })).toBeChecked();
});
