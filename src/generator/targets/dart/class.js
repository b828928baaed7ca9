// A standard class: its constructor, fromJson, fields and toJson.

import { JSON_MAP, read, write } from "./conversions.js";
import { call, ifNotNull, labelled, layOut, PAGE_WIDTH } from "./layout.js";
import { toMember } from "./member.js";
import { fieldComment } from "./types.js";

// No more fields than this can share one line.
const MAX_FIELDS_IN_LINE = 8;

export function* printClass({ name, fields }, style) {
  const { unit, options } = style;
  const inner = unit + unit;
  const members = [];
  for (const field of fields) {
    members.push(toMember(field, style));
    yield;
  }

  function* printList(opening, closing, toItem) {
    if (members.length <= MAX_FIELDS_IN_LINE) {
      const items = members.map((member) =>
        layOut(toItem(member), "", unit, ""),
      );
      const line = unit + opening + items.join(", ") + closing;
      if (line.length <= PAGE_WIDTH) return yield line;
    }
    yield unit + opening;
    for (const member of members)
      yield layOut(toItem(member), inner, unit, ",");
    yield unit + closing;
  }

  yield `class ${name} {`;
  const constructor = options.immutable ? `const ${name}` : name;
  if (members.length === 0) yield `${unit}${constructor}();`;
  else yield* printList(`${constructor}({`, "});", toParameter);
  yield "";
  yield* printFromJson(name, members, style);
  yield "";
  for (const member of members) yield toDeclaration(member, style);
  if (members.length > 0) yield "";
  yield* printList(`${JSON_MAP} toJson() => {`, "};", toEntry);
  yield "}";
}

function* printFromJson(name, members, { classes, unit, options }) {
  const signature = `factory ${name}.fromJson(${JSON_MAP} json) =>`;
  const toArgument = (member) =>
    labelled(
      member.name + ":",
      read(member.type, "json[" + member.key + "]", member, classes),
    );

  let head = signature;
  if (members.length > 0 && members.length <= MAX_FIELDS_IN_LINE) {
    const body = call(name, ...members.map(toArgument));
    const whole = layOut(labelled(signature, body), unit, unit, ";");
    const fits = whole.split("\n").every((line) => line.length <= PAGE_WIDTH);
    if (fits && whole.includes(body.flat)) return yield whole;
  }
  if (unit.length + signature.length > PAGE_WIDTH) {
    yield `${unit}factory ${name}.fromJson(`;
    yield `${unit}${unit}${JSON_MAP} json,`;
    head = ") =>";
  }
  if (members.length === 0) {
    const instance = `${options.immutable ? "const " : ""}${name}()`;
    return yield layOut(labelled(head, instance), unit, unit, ";");
  }

  const opening = layOut(labelled(head, `${name}(`), unit, unit, "");
  const indent = opening.includes("\n") ? unit.repeat(3) : unit;
  const inner = indent + unit;
  yield opening;
  for (const member of members)
    yield layOut(toArgument(member), inner, unit, ",");
  yield `${indent});`;
}

function toParameter({ name, nullable }) {
  return (nullable ? "this." : "required this.") + name;
}

function toDeclaration(member, { unit, options }) {
  const start = unit + (options.immutable ? "final " : "") + member.typeName;
  const fits = start.length + member.name.length + 2 <= PAGE_WIDTH;
  const declaration = start + (fits ? " " : `\n${unit}`) + member.name + ";";
  const comment = fieldComment(member);
  return comment === "" || declaration.length + comment.length <= PAGE_WIDTH
    ? declaration + comment
    : `${unit}${comment.trim()}\n${declaration}`;
}

function toEntry({ name, key, type, nullable }) {
  const entry = labelled(key + ":", write(type, name, nullable));
  // A key that was missing but never null is left out again.
  return nullable && !type.nullable ? ifNotNull(name, entry) : entry;
}
