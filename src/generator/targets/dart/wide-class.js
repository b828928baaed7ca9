import { JSON_MAP, read, write } from "./conversions.js";
import { labelled, layOut } from "./layout.js";
import { toMember } from "./member.js";

/** Typed accessors over the JSON map, for more fields than a constructor can take. */
export function* printWideClass({ name, fields }, style) {
  const { classes, unit, options } = style;
  const member = (label, body) =>
    layOut(labelled(label, body), unit, unit, ";");

  yield "// More fields than a Dart constructor can take: each one is read from the";
  yield "// JSON map when it is asked for.";
  yield `class ${name} {`;
  yield `${unit}${options.immutable ? "const " : ""}${name}(this._json);`;
  yield "";
  yield member(
    `factory ${name}.fromJson(${JSON_MAP} json) =>`,
    `${name}({...json})`,
  );
  yield "";
  yield `${unit}final ${JSON_MAP} _json;`;
  yield "";
  for (const field of fields) {
    const each = toMember(field, style);
    const place = "_json[" + each.key + "]";
    yield member(
      each.typeName + " get " + each.name + " =>",
      read(each.type, place, each, classes),
    );
    if (options.immutable) continue;
    yield member(
      `set ${each.name}(${each.typeName} value) =>`,
      labelled(`${place} =`, write(each.type, "value", each.nullable)),
    );
  }
  yield "";
  yield `${unit}${JSON_MAP} toJson() => {..._json};`;
  yield "}";
}
