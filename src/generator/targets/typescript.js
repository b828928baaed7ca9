// TypeScript interfaces. An interface renames nothing, so each property is the
// JSON key itself.

import { createQuoter, listNote, mixedComment, wordSet } from "./common.js";
import { kebabName } from "../naming/identifiers.js";

const quote = createQuoter('"');

const TYPE_NAMES = wordSet(`
  Array ArrayBuffer Awaited BigInt Boolean Date Error Exclude Extract Function
  Infinity Intl Iterable Iterator JSON Map Math NonNullable Number Object Omit
  Parameters Partial Pick Promise Proxy Readonly ReadonlyArray Record RegExp
  Required ReturnType Set String Symbol WeakMap WeakSet
`);

const SCALARS = {
  string: "string",
  int: "number",
  long: "number",
  bigint: "number",
  double: "number",
  bool: "boolean",
  dynamic: "unknown",
};

/** @type {import("../languages.js").Target} */
export const typescript = {
  fileName: (rootName) => `${kebabName(rootName)}.ts`,
  keywords: wordSet("export interface null readonly"),
  vocabulary: () => ({ isTypeName: (name) => TYPE_NAMES.has(name) }),
  *print(model, unit, options) {
    const { classes } = model;
    const start = options.immutable ? `${unit}readonly ` : unit;

    function typeName(type, showsNull) {
      const orNull = showsNull && type.nullable && type.kind !== "dynamic";
      return bareTypeName(type) + (orNull ? " | null" : "");
    }

    function bareTypeName({ kind, item, ref }) {
      if (kind === "object") return classes[ref].name;
      if (!item) return SCALARS[kind];
      const name = typeName(item, options.nullable);
      if (kind === "map") return `Record<string, ${name}>`;
      return name.endsWith(" | null") ? `(${name})[]` : `${name}[]`;
    }

    yield* listNote(model, readingOfList);
    for (const each of classes) {
      if (each !== classes[0]) yield "";
      const isEmpty = each.fields.length === 0;
      yield `export interface ${each.name} {${isEmpty ? "}" : ""}`;
      for (const { key, name, type, optional, recursive } of each.fields) {
        const showsNull = options.nullable || recursive;
        const property = key === name ? key : quote(key);
        const mark = showsNull && optional ? "?" : "";
        yield `${start}${property}${mark}: ${typeName(type, showsNull)};${mixedComment(type)}`;
      }
      if (!isEmpty) yield "}";
    }
  },
};

function readingOfList(root, skipsSome) {
  if (!skipsSome) return [`const items = JSON.parse(text) as ${root}[];`];
  return [
    "const items = (JSON.parse(text) as unknown[]).filter(",
    '  (e) => typeof e === "object" && e !== null && !Array.isArray(e),',
    `) as ${root}[];`,
  ];
}
