// The expressions that read each kind of type from JSON and write it back.

import { call, cast, chain, labelled, orElse, unlessNull } from "./layout.js";
import { FALLBACKS, SCALARS } from "./types.js";
import { innermost } from "../../model.js";

export const JSON_MAP = "Map<String, dynamic>";
const RAW_COLLECTIONS = { list: "List<dynamic>", map: JSON_MAP };

/**
 * @param {import("../../model.js").TypeRef & { fallsBack?: boolean }} type
 * @param {string} source A `dynamic` expression.
 * @param {{ nullable: boolean, fallsBack?: boolean }} ifNull What a null source
 *   gives: null, the type's fallback, or (with neither) a failed cast.
 * @param {import("../../model.js").ModelClass[]} classes
 */
export function read(type, source, { nullable, fallsBack }, classes) {
  if (type.kind === "dynamic") return source;
  if (type.kind === "object") {
    const factory = `${classes[type.ref].name}.fromJson`;
    if (fallsBack) {
      return call(factory, orElse(cast(source, `${JSON_MAP}?`), FALLBACKS.map));
    }
    const value = call(factory, cast(source, JSON_MAP));
    return nullable ? unlessNull(source, value) : value;
  }

  const mark = nullable || fallsBack ? "?" : "";
  const value = type.item
    ? readCollection(type, source, mark, classes)
    : readScalar(SCALARS[type.kind], source, mark);
  return fallsBack ? orElse(value, FALLBACKS[type.kind]) : value;
}

/** The JSON value of `source`, an expression of this type. */
export function write(type, source, nullable) {
  if (innermost(type).kind !== "object") return source;
  const mark = nullable ? "?" : "";
  if (type.kind === "object") return chain(source, `${mark}.toJson()`);
  const item = write(type.item, "e", type.item.nullable);
  return mapItems(type, source, mark, item);
}

function readScalar(name, source, mark) {
  // A whole number arrives as an int even where the field is a double.
  return name === "double"
    ? chain(cast(source, `num${mark}`, true), `${mark}.toDouble()`)
    : cast(source, name + mark);
}

function readCollection(type, source, mark, classes) {
  const raw = RAW_COLLECTIONS[type.kind] + mark;
  if (type.item.kind === "dynamic") return cast(source, raw);
  const item = read(type.item, "e", type.item, classes);
  return mapItems(type, cast(source, raw, true), mark, item);
}

function mapItems(type, collection, mark, item) {
  const map = `${mark}.map`;
  if (type.kind === "list") {
    return chain(collection, call(map, labelled("(e) =>", item)), ".toList()");
  }
  const entry = call("MapEntry", "k", item);
  return chain(collection, call(map, labelled("(k, e) =>", entry)));
}
