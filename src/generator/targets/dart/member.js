import { holdsNull, typeName } from "./types.js";
import { quote } from "./words.js";

/** A field as these options have it. */
export function toMember(field, { classes, options }) {
  const nullable = holdsNull(field, options);
  const type = options.nullable ? field.type : withoutNullItems(field.type);
  return {
    name: field.name,
    key: quote(field.key),
    type,
    typeName: typeName(type, nullable, classes),
    nullable,
    fallsBack: !options.nullable && !nullable,
  };
}

function withoutNullItems(type) {
  if (!type.item) return type;
  const item = withoutNullItems(type.item);
  return {
    ...type,
    item: { ...item, nullable: false, fallsBack: item.nullable },
  };
}
