import { finish, launch, wait } from "../../../test/launch.js";

jest.useFakeTimers();

let app;
const previews = () => app.entries().map(({ preview }) => preview);

beforeEach(async () => {
  app = await launch();
});

async function fill(count) {
  for (let n = 1; n <= count; n++) await app.generate(`{"n":${n}}`);
}

test("the same JSON, language and root name within 10 s is one entry", async () => {
  await app.generate('{"a":1}');
  await app.generate('{"b":1}');
  await wait(9000);
  await app.generate('{"a":1}');
  expect(previews()).toEqual(['{"a":1}', '{"b":1}']);

  await wait(10001);
  await app.generate('{"a":1}');
  app.editor.configure({ language: "kotlin" });
  await app.generate('{"a":1}');
  expect(app.entries()).toHaveLength(4);
  expect(app.entries()[0].id).toMatch(/^[\w-]{21}$/);
});

test("pruning spares bookmarks and the entry just added", async () => {
  await finish(app.settings.update({ historyLimit: 50 }));
  await fill(50);
  for (const { id } of app.entries())
    await finish(app.history.setBookmarked(id, true));
  await app.generate('{"n":51}');
  await app.generate('{"n":52}');
  expect(app.entries()).toHaveLength(51);
  expect(previews().slice(0, 2)).toEqual(['{"n":52}', '{"n":50}']);
});

test("an option change updates the entry, which brings it back", async () => {
  await app.generate('{"a":1}');
  await finish(
    Promise.all([
      app.output.changeOptions({ nullable: false }),
      app.output.changeOptions({ immutable: false }),
    ]),
  );
  app = await launch(app.keyValue);
  await finish(app.history.open(app.entries()[0]));
  await finish(app.output.generate());
  expect(app.output.getState().current.options).toMatchObject({
    nullable: false,
    immutable: false,
  });
});

test("Undo brings a deleted entry back whole; without it nothing is left", async () => {
  await fill(2);
  const [second, first] = app.entries();
  await finish(app.history.remove(first.id));
  await finish(app.history.remove(second.id));
  await finish(app.toasts.undo(first.id));
  await wait(5001);
  expect([...app.keyValue.values.keys()].join()).not.toContain(second.id);

  app = await launch(app.keyValue);
  expect(app.entries()).toEqual([first]);
  await finish(app.history.open(first));
  expect(app.editor.getState().json).toBe('{"n":1}');
});

test("a failed write does not keep Generate from its code", async () => {
  app.keyValue.failsWrite = () => true;
  expect(await app.generate('{"a":1}')).toBe(true);
  expect(app.output.getState().current.code).toContain("final int a;");
  expect(app.messages()).toEqual(["Couldn't save locally"]);
  expect(app.entries()).toEqual([]);
});
