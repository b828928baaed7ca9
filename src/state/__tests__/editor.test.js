import { finish, launch, wait } from "../../../test/launch.js";
import { MAX_BYTES } from "../../json/index.js";

jest.useFakeTimers();

const DRAFT = '{"typed":true}';
let app;
const state = () => app.editor.getState();

beforeEach(async () => {
  app = await launch();
  app.editor.type(DRAFT);
  await wait(301);
});

test("validation runs 300 ms after the last keystroke", async () => {
  app.editor.type("{");
  await wait(200);
  app.editor.type("{,");
  await wait(299);
  expect(state().validation.status).toBe("valid");
  await wait(2);
  expect(state().validation).toMatchObject({ status: "invalid", col: 2 });
});

test("Generate and Prettify act on the text as it is now", async () => {
  expect(await app.generate("[1,]")).toBe(false);
  await finish(app.editor.format(2));
  expect(state()).toMatchObject({
    json: "[1,]",
    flashes: 2,
    validation: { message: "Trailing comma" },
  });
  expect(app.entries()).toEqual([]);
});

test("a keystroke during Prettify or Generate wins over it", async () => {
  const work = Promise.all([app.output.generate(), app.editor.format(2)]);
  app.editor.type("[]");
  expect((await finish(work))[0]).toBe(false);
  expect(state()).toMatchObject({ json: "[]", isFormatting: false });
});

test("Prettify leaves a text that would pass 2 MB as it is", async () => {
  const json = `[${"1,".repeat(500000)}1]`;
  app.editor.type(json);
  await finish(app.editor.format(4));
  expect(state().json).toBe(json);
  expect(app.messages()).toEqual([expect.stringContaining("would pass 2 MB")]);
});

test("Undo lasts five seconds", async () => {
  app.editor.clear();
  await wait(4999);
  expect(app.messages()).toEqual(["Cleared"]);
  await wait(2);
  expect(app.messages()).toEqual([]);
});

test("an Undo over newer typing can itself be undone", () => {
  app.editor.clear();
  app.editor.type("[2]");
  app.toasts.undo("draft");
  expect(state().json).toBe(DRAFT);
  app.toasts.undo("draft");
  expect(state().json).toBe("[2]");
});

test("a second replacement does not take the first one's Undo away", async () => {
  app.clipboard.text = "[2]";
  await app.transfer.paste();
  app.editor.clear();
  app.toasts.undo("draft");
  app.toasts.undo("draft");
  expect(state().json).toBe(DRAFT);
});

test("a file with a mark, CRLF and an upper-case extension imports as a clean one", async () => {
  app.picker.offer("DATA.JSON", '\ufeff{\r\n"名":1\r}');
  await finish(app.transfer.importFile());
  expect(state().json).toBe('{\n"名":1\n}');
  app.toasts.undo("draft");
  expect(state().json).toBe(DRAFT);
});

const rejects = () => Promise.reject(new Error("Refused"));
const TOO_LARGE = "Payload too large (max 2 MB)";

test.each([
  ["a cancelled picker", "importFile", () => {}, null],
  [
    "a picture",
    "importFile",
    () => app.picker.offer("a.png", "{}"),
    "Choose a .json or .txt file",
  ],
  [
    "a large file",
    "importFile",
    () => app.picker.offer("a.txt", Buffer.alloc(MAX_BYTES + 1)),
    TOO_LARGE,
  ],
  [
    "an empty file",
    "importFile",
    () => app.picker.offer("a.json", "\n"),
    "That file is empty",
  ],
  [
    "UTF-16",
    "importFile",
    () => app.picker.offer("a.json", Buffer.from("\ufeff{}", "utf16le")),
    "Could not read file: it is not UTF-8 text",
  ],
  [
    "a failing picker",
    "importFile",
    () => (app.picker.pick = rejects),
    "Could not read file",
  ],
  ["an empty clipboard", "paste", () => {}, expect.stringContaining("empty")],
  [
    "a denied clipboard",
    "paste",
    () => (app.clipboard.read = rejects),
    "Could not read the clipboard",
  ],
  [
    "20 MB on the clipboard",
    "paste",
    () => (app.clipboard.text = "1".repeat(2e7)),
    TOO_LARGE,
  ],
])("%s leaves the draft as it was", async (_name, action, arrange, message) => {
  arrange();
  await finish(app.transfer[action]());
  expect(state().json).toBe(DRAFT);
  expect(app.messages()).toEqual(message ? [message] : []);
});

describe("Copy and Share", () => {
  test.each([rejects, async () => false])(
    "a failed copy points to Share",
    async (write) => {
      app.clipboard.write = write;
      await app.transfer.copy("code");
      expect(app.messages()).toEqual([
        "Could not copy. Use Share file instead.",
      ]);
    },
  );

  test("a second tap opens no second share sheet, and neither gets a toast", async () => {
    await Promise.all([
      app.transfer.share("root.ts", "code"),
      app.transfer.share("root.ts", "code"),
    ]);
    expect(app.sharing.shared).toEqual([
      { uri: "cache/root.ts", text: "code" },
    ]);
    expect(app.messages()).toEqual([]);
  });

  test.each([
    [{ isAvailable: async () => false }, "Sharing is unavailable"],
    [{ share: rejects }, "Could not share the file"],
  ])("Share falls back to copying", async (fault, problem) => {
    Object.assign(app.sharing, fault);
    await app.transfer.share("root.ts", "code");
    expect(app.clipboard.text).toBe("code");
    expect(app.messages()).toEqual([
      `${problem}. The code was copied instead.`,
    ]);
  });
});

describe("the draft", () => {
  test("returns after a kill, with each language's options", async () => {
    app.editor.configure({ language: "kotlin", rootName: "Order" });
    await app.generate(DRAFT);
    await finish(app.output.changeOptions({ nullable: false }));
    await wait(600);
    app = await launch(app.keyValue);
    expect(state()).toMatchObject({
      json: DRAFT,
      language: "kotlin",
      rootName: "Order",
    });
    expect(state().optionsByLanguage).toEqual({
      kotlin: expect.objectContaining({ nullable: false }),
    });
  });

  test("is saved while typing goes on, and at once after a paste", async () => {
    for (let length = 1; length <= 20; length++) {
      app.editor.type("1".repeat(length));
      await wait(200);
    }
    app = await launch(app.keyValue);
    expect(state().json.length).toBeGreaterThanOrEqual(18);

    app.clipboard.text = "[2]";
    await finish(app.transfer.paste());
    app = await launch(app.keyValue);
    expect(state().json).toBe("[2]");
  });

  test("is not written by a launch", async () => {
    await finish(app.saveDraftNow());
    const { writes } = app.keyValue;
    app = await launch(app.keyValue);
    await wait(5000);
    expect(app.keyValue.writes).toBe(writes);
    expect(state().json).toBe(DRAFT);
  });

  test("stays in the editor when its save fails, and is saved at the next chance", async () => {
    app.keyValue.failsWrite = () => true;
    await wait(600);
    expect(app.messages()).toEqual(["Couldn't save locally"]);
    app.keyValue.failsWrite = () => false;
    await finish(app.saveDraftNow());
    app = await launch(app.keyValue);
    expect(state().json).toBe(DRAFT);
  });

  test("takes the defaults only while it is empty", async () => {
    await finish(app.settings.update({ defaultLanguage: "kotlin" }));
    expect(state().language).toBe("dart");
    app.editor.clear();
    await finish(app.settings.update({ defaultRootName: "Api" }));
    expect(state().rootName).toBe("Api");
    await wait(600);
    app = await launch(app.keyValue);
    expect(state()).toMatchObject({ language: "kotlin", rootName: "Api" });
  });
});
