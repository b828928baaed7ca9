// Random JSON documents for property tests. They are built as text, so that
// they can hold what no JavaScript value can: `3.0`, a 19-digit integer.

import * as fc from "fast-check";

export const SEED = 20270108;

// prettier-ignore
const AWKWARD_KEYS = [
  "", " ", "_", "$", "$ref", "${x}", "@type", "a b", "a-b", "a_b", "aB", "AB", "_id", "id", "ID", "id2",
  "1", "2", "3", "44", "2fa", "2027-01-08", "field", "field2", "class", "Class", "class$", "in", "is",
  "int", "double", "num", "bool", "dynamic", "null", "await", "yield", "required", "get", "set", "factory",
  "json", "e", "k", "value", "toJson", "to_json", "fromJson", "hashCode", "runtimeType", "copyWith", "when",
  "__proto__", "constructor", "list", "lists", "list_model", "map", "string", "object", "function", "never",
  "map_entry", "future", "type", "root", "roots", "isOpen", "open", "it's", 'say "hi"', "a\\b", "a\nb", "\t",
  "\u0000", "\u202e", "\u2028", "*/", "// x", "名前", "город", "größe", "é", "e\u0301", "😀",
];

// A small pool, so that shapes repeat, nest in themselves and merge.
const COMMON_KEYS = ["item", "items", "node", "next", "children", "name"];

const key = fc.oneof(
  fc.constantFrom(...COMMON_KEYS),
  fc.constantFrom(...AWKWARD_KEYS),
);

const number = fc.oneof(
  fc.integer().map(String),
  fc.constantFrom("0", "-0", "3.0", "2.50", "1e3", "-1.5E-2", "4294967296"),
);

const scalar = fc.oneof(
  number,
  fc.constantFrom("true", "false", "null", "null"),
  fc.string({ unit: "grapheme", maxLength: 5 }).map(JSON.stringify),
);

const toList = (values) => `[${values.join(",")}]`;
const toObject = (entries) =>
  `{${entries.map(([name, value]) => `${JSON.stringify(name)}:${value}`).join(",")}}`;

function objectOf(keys, value, maxLength) {
  const entry = fc.tuple(keys, value);
  return fc
    .uniqueArray(entry, { selector: ([name]) => name, maxLength })
    .map(toObject);
}

const value = fc.memo((depth) => {
  if (depth <= 1) return scalar;
  const inner = value(depth - 1);
  const record = objectOf(key, inner, 4);
  const maybeRecord = fc.oneof(record, record, fc.constant("null"));
  return fc.oneof(
    scalar,
    record,
    fc.array(inner, { maxLength: 2 }).map(toList),
    fc.array(maybeRecord, { maxLength: 3 }).map(toList),
    fc
      .tuple(maybeRecord, maybeRecord, maybeRecord)
      .map((values) => toObject(values.map((each, id) => [String(id), each]))),
  );
});

/** Nodes whose keys mostly agree, as in a comment thread or a linked list. */
const tree = fc.memo((depth) => {
  const members = { id: number, name: fc.constantFrom('"a"', "null") };
  if (depth > 1) {
    const node = tree(depth - 1);
    members.node = fc.oneof(node, fc.constant("null"));
    members.nodes = fc.array(node, { maxLength: 2 }).map(toList);
    members.link = node.map((text) => `{"node":${text}}`);
  }
  return fc
    .record({ ...members, at: number }, { requiredKeys: ["id", "name", "at"] })
    .map((record) => toObject(Object.entries(record)));
});

const root = objectOf(key, value(4), 6);

/** The text of an object, or of an array with at least one object. */
export const jsonDocument = fc.oneof(
  root,
  tree(4),
  fc.array(root, { minLength: 1, maxLength: 4 }).map(toList),
  fc.tuple(scalar, root).map(toList),
);
