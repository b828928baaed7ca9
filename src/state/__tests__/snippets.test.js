import { finish, launch } from "../../../test/launch.js";

jest.useFakeTimers();

let app;
const save = (name) =>
  finish(app.snippets.save(name, app.output.getState().current));
const names = () => app.saved().map(({ name }) => name);

beforeEach(async () => {
  app = await launch();
  await app.generate('{"a":1}');
});

test.each([
  ["  ", "Enter a name"],
  ["x".repeat(61), "Use at most 60 characters"],
  [" uSERS ", "Name already used"],
  ["😀".repeat(60), null],
])("the name %j gives %j", async (name, error) => {
  await save("Users");
  expect(await save(name)).toBe(error);
});

test("a rename may change only the letter case, but not take another's name", async () => {
  await save("Orders");
  await save("users");
  const { id } = app.saved()[0];
  expect(await finish(app.snippets.rename(id, "ORDERS"))).toBe(
    "Name already used",
  );
  await finish(app.snippets.rename(id, "Users"));
  expect(names()).toEqual(["Users", "Orders"]);
});

test.each([
  ["Users", ["Users copy 2", "Users copy"]],
  ["x".repeat(60), [`${"x".repeat(53)} copy 2`, `${"x".repeat(55)} copy`]],
])("copies of %s are numbered within 60 characters", async (name, copies) => {
  await save(name);
  const [original] = app.saved();
  await finish(app.snippets.duplicate(original));
  await finish(app.snippets.duplicate(original));
  await finish(app.snippets.remove(original.id));
  expect(names()).toEqual(copies);
  expect(await finish(app.snippets.open(app.saved()[0]))).toBe(true);
});

test("opening sets the last-used time", async () => {
  await save("Users");
  expect(app.saved()[0].lastUsedAt).toBeNull();
  const now = Date.now();
  await finish(app.snippets.open(app.saved()[0]));
  expect(app.saved()[0].lastUsedAt).toBe(now);
});

test("a failed save never says Saved", async () => {
  app.keyValue.failsWrite = () => true;
  expect(await save("Users")).toBe("Couldn't save locally");
  expect(app.messages()).not.toContain("Saved");
  expect(names()).toEqual([]);
});
