// How the model's types read in Dart, for both Dart targets.

import { canBeAbsent, innermost } from "../../model.js";
import { snakeName } from "../../naming/identifiers.js";
import { mixedComment } from "../common.js";

/** The Dart VM runs a constructor of 16,000 parameters and crashes at 17,000. */
export const MAX_PARAMETERS = 10000;

/** Dart reads an integer beyond 64 bits as a double. */
export const SCALARS = {
  string: "String",
  int: "int",
  long: "int",
  bigint: "double",
  double: "double",
  bool: "bool",
  dynamic: "dynamic",
};

/** What stands in for an absent value when nullable fields are off. */
export const FALLBACKS = {
  string: "''",
  int: "0",
  long: "0",
  bigint: "0.0",
  double: "0.0",
  bool: "false",
  list: "[]",
  map: "{}",
};

export function typeName(type, nullable, classes) {
  const mark = nullable && type.kind !== "dynamic" ? "?" : "";
  if (type.kind === "object") return classes[type.ref].name + mark;
  if (!type.item) return SCALARS[type.kind] + mark;
  const item = typeName(type.item, type.item.nullable, classes);
  return (
    (type.kind === "list" ? `List<${item}>` : `Map<String, ${item}>`) + mark
  );
}

/** Whether the field can hold null under these options. */
export function holdsNull(field, options) {
  return options.nullable || field.type.kind === "dynamic"
    ? canBeAbsent(field)
    : field.recursive;
}

/** The field's end-of-line comment, or "". */
export function fieldComment({ type }) {
  const { kind, inexact } = innermost(type);
  return inexact && SCALARS[kind] === "double"
    ? " // precision is lost beyond 2^53"
    : mixedComment(type);
}

export function dartFileName(rootName) {
  return `${snakeName(rootName)}.dart`;
}

export function readingOfList(root, skipsSome) {
  return [
    "final items = (jsonDecode(text) as List<dynamic>)",
    ...(skipsSome
      ? ["    .whereType<Map<String, dynamic>>()", `    .map(${root}.fromJson)`]
      : [`    .map((e) => ${root}.fromJson(e as Map<String, dynamic>))`]),
    "    .toList();",
  ];
}
