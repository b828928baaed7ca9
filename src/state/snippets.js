import { createSavedList, previewOf } from "./saved-list.js";
import { SAVE_FAILED } from "./toasts.js";

const MAX_NAME_LENGTH = 60;

const folded = (name) => name.trim().normalize().toLowerCase();

/** The snippets whose name contains `query`, in any letter case. */
export function searchSnippets(snippets, query) {
  return snippets.filter(({ name }) => folded(name).includes(folded(query)));
}

export function createSnippets({ storage, editor, toasts }) {
  const collection = storage.snippets;
  const timeOf = (snippet) => snippet.lastUsedAt ?? snippet.createdAt;
  const list = createSavedList({ collection, timeOf, editor, toasts });
  const { change } = list;

  function add(name, { rootName, language, options }, json) {
    const now = Date.now();
    const times = { createdAt: now, updatedAt: now, lastUsedAt: null };
    return collection.add(
      { name, rootName, language, options, preview: previewOf(json), ...times },
      json,
    );
  }

  /** @returns {Promise<string | null>} The error for the name's field, or null once it is stored. */
  function storeNamed(typed, ownId, write) {
    const name = typed.trim();
    const attempt = list.attempt(async (snippets) => {
      const error = nameError(
        name,
        snippets.filter(({ id }) => id !== ownId),
      );
      if (!error) await write(name);
      return error;
    });
    return attempt.catch(() => SAVE_FAILED);
  }

  return {
    ...list.store,

    async save(typed, source) {
      const error = await storeNamed(typed, null, (name) =>
        add(name, source, source.json),
      );
      if (!error) toasts.confirm("Saved");
      return error;
    },

    rename: (id, typed) =>
      storeNamed(typed, id, (name) =>
        collection.update(id, { name, updatedAt: Date.now() }),
      ),

    duplicate: (snippet) =>
      change(async (snippets) =>
        add(
          copyName(snippet.name, snippets),
          snippet,
          await collection.readJson(snippet.id),
        ),
      ),

    /** Saves under `name`, or under a copy's name if that is taken. */
    keep: (name, source) =>
      change((snippets) =>
        add(
          nameError(name, snippets) ? copyName(name, snippets) : name,
          source,
          source.json,
        ),
      ),

    remove: (id) => change(() => collection.remove(id)),

    async open(snippet) {
      const isOpen = await list.open(snippet, snippet.name);
      if (isOpen)
        await change(() =>
          collection.update(snippet.id, { lastUsedAt: Date.now() }),
        );
      return isOpen;
    },
  };
}

function nameError(name, others) {
  if (name === "") return "Enter a name";
  if ([...name].length > MAX_NAME_LENGTH)
    return `Use at most ${MAX_NAME_LENGTH} characters`;
  const isUsed = others.some((other) => folded(other.name) === folded(name));
  return isUsed ? "Name already used" : null;
}

function copyName(name, snippets) {
  for (let number = 1; ; number++) {
    const suffix = number === 1 ? " copy" : ` copy ${number}`;
    const stem = [...name].slice(0, MAX_NAME_LENGTH - suffix.length).join("");
    const candidate = stem.trimEnd() + suffix;
    if (!nameError(candidate, snippets)) return candidate;
  }
}
