import { fireEvent, screen } from "expo-router/testing-library";

import { createFakeServices } from "../../../test/fake-services.js";
import { press, renderApp, type } from "../../../test/render-app.js";
import { generateModel } from "../../generator/index.js";

const json = '{"user_name":"a"}';

async function generate(label) {
  const app = await renderApp();
  await type("JSON input", json);
  await press(label, "radio");
  await press("Generate");
  return app;
}

test.each([
  ["dart", "Dart", "root.dart"],
  ["freezed", "Freezed", "root.dart"],
  ["typescript", "TypeScript", "root.ts"],
  ["kotlin", "Kotlin", "Root.kt"],
])(
  "%s goes from the selector to Copy, Share and back",
  async (language, label, fileName) => {
    const { clipboard, sharing } = await generate(label);
    const { code } = await generateModel({ json, language });
    expect(screen.getByRole("heading", { name: fileName })).toBeVisible();
    expect(await screen.findByText(code.split("\n")[0])).toBeVisible();

    await press("Copy");
    expect(screen.getByText("Copied")).toBeVisible();
    expect(clipboard.text).toBe(code);
    await press("Share file");
    expect(sharing.shared).toEqual([{ uri: `cache/${fileName}`, text: code }]);

    await press("Back");
    expect(screen.getByLabelText("JSON input")).toHaveDisplayValue(json);
  },
);

test("options regenerate at once, and a bad package keeps the last good code", async () => {
  const { clipboard } = await generate("Kotlin");
  await press("Options");
  expect(
    screen.getByRole("switch", { name: "Add part directives" }),
  ).toBeDisabled();
  await press("Final/readonly fields", "switch");
  await type("Kotlin package name", "com.shop");
  fireEvent(screen.getByLabelText("Kotlin package name"), "blur");
  await type("Kotlin package name", "my");
  await type("Kotlin package name", "my app");
  expect(screen.getByText(/^Use names joined by dots/)).toBeVisible();
  await press("Close");
  await press("Copy");
  expect(clipboard.text).toMatch(/^package com\.shop\n[^]*var userName/);
});

test("with nothing generated, Output goes to the Editor", async () => {
  await renderApp({ initialUrl: "/output" });
  expect(screen).toHavePathname("/");
});

test("a launch deletes the temporary files", async () => {
  const services = createFakeServices();
  await services.files.writeTemporary("root.dart", "code");
  await renderApp({ services });
  expect(services.files.disk.size).toBe(0);
});
