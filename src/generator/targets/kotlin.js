// Kotlin data classes for Gson.

import { createQuoter, listNote, mixedComment, wordSet } from "./common.js";
import { canBeAbsent, innermost, someField } from "../model.js";

const quote = createQuoter('"', "$");

const KEYWORDS = wordSet(`
  as break class continue do else false for fun if in interface is null object
  package return super this throw true try typealias typeof val var when while
`);

const TYPE_NAMES = wordSet(`
  Annotation Any Array BigInteger Boolean Byte Char CharSequence Class Collection
  Comparable Comparator Deprecated Double Enum Error Exception Float Function Gson
  Int Integer Iterable Iterator Lazy List Long Map MutableList MutableMap
  MutableSet Nothing Number Object Pair Regex Result Sequence SerializedName Set
  Short String Throwable Triple Unit
`);

/** The name and the default of each kind that is not a class of the model. */
const KINDS = {
  string: { name: "String", fallback: '""' },
  int: { name: "Int", fallback: "0" },
  long: { name: "Long", fallback: "0L" },
  bigint: { name: "BigInteger", fallback: "BigInteger.ZERO" },
  double: { name: "Double", fallback: "0.0" },
  bool: { name: "Boolean", fallback: "false" },
  dynamic: { name: "Any", fallback: "null" },
  list: { fallback: "emptyList()" },
  map: { fallback: "emptyMap()" },
};

const JVM_PARAMETER_SLOTS = 255;
const JVM_METHOD_BYTES = 65000;

// A class file holds 65,535 constants, and a property takes up to six. A
// constant holds 65,535 bytes, and a character takes up to three.
const MAX_FIELDS = 5000;
const MAX_KEY_LENGTH = 20000;

/** @type {import("../languages.js").Target} */
export const kotlin = {
  fileName: (rootName) => `${rootName}.kt`,
  keywords: wordSet("class data false import null package val var"),
  maxFields: MAX_FIELDS,
  vocabulary: (options) => ({
    isTypeName: (name) => TYPE_NAMES.has(name),
    reservedWords: KEYWORDS,
    reservedSuffix: "_",
    clashKey: options.immutable ? undefined : setterName,
  }),
  refusal({ classes }, options) {
    const isTooLong = ({ key }) => key.length > MAX_KEY_LENGTH;
    if (someField(classes, isTooLong)) {
      return `Structure too large: a Kotlin key can have at most ${MAX_KEY_LENGTH} characters`;
    }
    if (
      !options.nullable &&
      !classes.every((each) => defaultsFit(each, classes))
    ) {
      return "Structure too large for Kotlin with nullable fields off";
    }
    return kotlinPackageError(options.kotlinPackage);
  },
  *print(model, unit, options) {
    const { classes } = model;
    const segments = packageSegments(options.kotlinPackage);

    yield* listNote(model, readingOfList);
    if (segments.length > 0) {
      const escape = (word) => (KEYWORDS.has(word) ? `\`${word}\`` : word);
      yield `package ${segments.map(escape).join(".")}`;
      yield "";
    }
    if (classes[0].fields.length > 0) {
      yield "import com.google.gson.annotations.SerializedName";
      if (someField(classes, ({ type }) => innermost(type).kind === "bigint")) {
        yield "import java.math.BigInteger";
      }
      yield "";
    }
    for (const each of classes) {
      if (each !== classes[0]) yield "";
      yield* printClass(each, { classes, unit, options });
    }
  },
};

/** @returns {string | null} What is wrong with a package name. An empty one is fine. */
export function kotlinPackageError(name) {
  return packageSegments(name).every((part) =>
    /^_*[A-Za-z]\w*$|^_+\d\w*$/.test(part),
  )
    ? null
    : "Use names joined by dots, such as com.example.model";
}

function packageSegments(name) {
  return name?.trim() ? name.trim().split(".") : [];
}

function* printClass({ name, fields }, style) {
  if (fields.length === 0) return yield `class ${name}`;

  const isData = fitsConstructor(fields, style.options);
  yield isData ? `data class ${name}(` : `class ${name} {`;
  for (const field of fields) {
    const ending = (isData ? "," : "") + mixedComment(field.type);
    yield style.unit + property(field, isData, style) + ending;
  }
  yield isData ? ")" : "}";
}

function property(field, isData, { classes, options }) {
  const { key, name, type } = field;
  // In a class body every property needs a value, and with nullable fields on
  // the other classes have no constructor without arguments.
  const lacksValue = !isData && options.nullable && type.kind === "object";
  const nullable = holdsNull(field, options) || lacksValue;

  const keyword = options.immutable ? "val" : "var";
  const declaration = `@SerializedName(${quote(key)}) ${keyword} ${name}: ${typeName(type, nullable, classes)}`;
  if (nullable) return `${declaration} = null`;
  if (isData && options.nullable) return declaration;
  return `${declaration} = ${KINDS[type.kind]?.fallback ?? `${classes[type.ref].name}()`}`;
}

/** Gson writes a JSON null over a default, so a field seen null is always nullable. */
function holdsNull(field, options) {
  return options.nullable
    ? canBeAbsent(field)
    : field.type.nullable || field.recursive;
}

function typeName({ kind, item, ref }, nullable, classes) {
  const mark = nullable || kind === "dynamic" ? "?" : "";
  if (kind === "object") return classes[ref].name + mark;
  if (!item) return KINDS[kind].name + mark;
  const name = typeName(item, item.nullable, classes);
  return (kind === "list" ? `List<${name}>` : `Map<String, ${name}>`) + mark;
}

/** The widest method is `copy$default`: the object, the fields, their masks and a marker. */
function fitsConstructor(fields, options) {
  const takesTwo = (field) =>
    (field.type.kind === "long" || field.type.kind === "double") &&
    !holdsNull(field, options);
  const parameters = fields.length + fields.filter(takesTwo).length;
  return 2 + parameters + Math.ceil(fields.length / 32) <= JVM_PARAMETER_SLOTS;
}

/** All defaults compile into one method, and `Foo()` pushes a value for each of Foo's parameters. */
function defaultsFit({ fields }, classes) {
  const bytesOf = ({ kind, ref }) =>
    kind === "object"
      ? 16 + 2 * Math.min(classes[ref].fields.length, JVM_PARAMETER_SLOTS)
      : 16;
  return (
    fields.reduce((sum, { type }) => sum + bytesOf(type), 0) <= JVM_METHOD_BYTES
  );
}

/** `var isFoo` and `var foo` both compile to `setFoo`. */
function setterName(name) {
  return /^is[^a-z]/.test(name)
    ? name.slice(2)
    : name[0].toUpperCase() + name.slice(1);
}

function readingOfList(root, skipsSome) {
  if (!skipsSome) {
    return [
      `val items = Gson().fromJson(text, Array<${root}>::class.java).toList()`,
    ];
  }
  return [
    "val items = JsonParser.parseString(text).asJsonArray",
    "    .filter { it.isJsonObject }",
    `    .map { Gson().fromJson(it, ${root}::class.java) }`,
  ];
}
