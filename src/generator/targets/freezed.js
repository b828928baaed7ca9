// Freezed classes, which build_runner completes.

import { listNote, wordSet } from "./common.js";
import { JSON_MAP } from "./dart/conversions.js";
import { labelled, layOut, PAGE_WIDTH } from "./dart/layout.js";
import {
  dartFileName,
  FALLBACKS,
  fieldComment,
  holdsNull,
  MAX_PARAMETERS,
  readingOfList,
  typeName,
} from "./dart/types.js";
import {
  HIGHLIGHTED,
  quote,
  RESERVED_WORDS,
  TYPE_NAMES,
} from "./dart/words.js";
import { innermost, someField } from "../model.js";
import { snakeName } from "../naming/identifiers.js";

const WORDS = new Set([
  ...RESERVED_WORDS,
  ...wordSet("call copyWith freezed identical override pragma useResult"),
]);

// What freezed_annotation exports and the generated parts rely on.
const IMPORTED_TYPES = wordSet(`
  Assert DeepCollectionEquality Default EqualUnmodifiableListView
  EqualUnmodifiableMapView EqualUnmodifiableSetView Freezed Implements
  JsonConverter JsonEnum JsonKey JsonSerializable JsonValue TResult With
`);

// Freezed derives such names from other classes: `_$RootFromJson`.
const DERIVED_NAME = /.(?:FromJson|ToJson|CopyWith|CopyWithImpl|Patterns)$/;

const LONE_SURROGATE =
  /[\ud800-\udbff](?![\udc00-\udfff])|(?:^|[^\ud800-\udbff])[\udc00-\udfff]/;

const OR_EMPTY = "_orEmpty";

/** @type {import("../languages.js").Target} */
export const freezed = {
  // Not root.freezed.dart: Freezed writes that file, and build_runner deletes a source so named.
  fileName: dartFileName,
  fileNote: (fileName) => `${fileName.replace(/dart$/, "freezed.dart")} source`,
  keywords: HIGHLIGHTED,
  maxFields: MAX_PARAMETERS,
  vocabulary: () => ({
    isTypeName: (name) =>
      TYPE_NAMES.has(name) ||
      IMPORTED_TYPES.has(name) ||
      DERIVED_NAME.test(name),
    reservedWords: WORDS,
    reservedSuffix: "$",
  }),
  // json_serializable would write such a key as U+FFFD, and then not find it.
  refusal: ({ classes }) =>
    someField(classes, ({ key }) => LONE_SURROGATE.test(key))
      ? "Freezed cannot read a key with half of a surrogate pair"
      : null,
  *print(model, unit, options) {
    const { classes } = model;
    const file = snakeName(classes[0].name);

    yield* listNote(model, readingOfList);
    yield "// ignore_for_file: invalid_annotation_target";
    yield "";
    yield "import 'package:freezed_annotation/freezed_annotation.dart';";
    if (options.freezedParts) {
      yield "";
      yield `part '${file}.freezed.dart';`;
      yield `part '${file}.g.dart';`;
    }
    for (const each of classes) {
      yield "";
      yield* printClass(each, classes, unit, options);
    }
    if (someField(classes, (field) => readsOrEmpty(field, options))) {
      yield "";
      yield `dynamic ${OR_EMPTY}(Map<dynamic, dynamic> json, String key) =>`;
      yield `${unit}${unit}json[key] ?? <String, dynamic>{};`;
    }
  },
};

function* printClass({ name, fields }, classes, unit, options) {
  const inner = unit + unit;
  const factory = `${unit}${options.immutable ? "const " : ""}factory ${name}`;

  yield options.immutable ? "@freezed" : "@unfreezed";
  yield `abstract class ${name} with _$${name} {`;
  if (fields.some(({ type }) => innermost(type).kind === "object")) {
    yield `${unit}@JsonSerializable(explicitToJson: true)`;
  }
  if (fields.length === 0) {
    yield `${factory}() = _${name};`;
  } else {
    yield `${factory}({`;
    for (const field of fields) {
      const parts = parameterParts(field, classes, options);
      const line = `${inner}${parts.join(" ")},`;
      yield (
        (line.length <= PAGE_WIDTH
          ? line
          : `${inner}${parts.join(`\n${inner}`)},`) + fieldComment(field)
      );
    }
    yield `${unit}}) = _${name};`;
  }
  yield "";
  const signature = `factory ${name}.fromJson(${JSON_MAP} json) =>`;
  yield layOut(labelled(signature, `_$${name}FromJson(json)`), unit, unit, ";");
  yield "}";
}

/** The annotations of a parameter, then its declaration. */
function parameterParts(field, classes, options) {
  const { key, name, type } = field;
  const nullable = holdsNull(field, options);
  const fallback = nullable ? undefined : defaultValue(type, classes, options);

  const settings = [];
  if (key !== name) settings.push(`name: ${quote(key)}`);
  if (nullable && !type.nullable) settings.push("includeIfNull: false");
  if (readsOrEmpty(field, options)) settings.push(`readValue: ${OR_EMPTY}`);

  const parts = [];
  if (settings.length > 0) parts.push(`@JsonKey(${settings.join(", ")})`);
  if (fallback) parts.push(`@Default(${fallback})`);
  // With defaults every parameter is optional, so that `X()` is one itself.
  const defaultsToNull =
    nullable || (!options.nullable && type.kind === "dynamic");
  const required = fallback || defaultsToNull ? "" : "required ";
  parts.push(`${required}${typeName(type, nullable, classes)} ${name}`);
  return parts;
}

function defaultValue(type, classes, options) {
  if (options.nullable) return undefined;
  if (type.kind !== "object") return FALLBACKS[type.kind];
  return options.immutable ? `${classes[type.ref].name}()` : undefined;
}

/** An unfreezed object has no constant to default to, so an absent one is read from `{}`. */
function readsOrEmpty(field, options) {
  return (
    !options.nullable &&
    !options.immutable &&
    field.type.kind === "object" &&
    !holdsNull(field, options)
  );
}
