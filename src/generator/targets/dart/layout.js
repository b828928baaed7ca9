// Lays expressions out as `dart format` would, for the few forms that the
// printer builds. An expression is a string, which never breaks, or a node that
// carries its one-line text as `flat`.

export const PAGE_WIDTH = 80;

const flat = (node) => (typeof node === "string" ? node : node.flat);

/** `head(args)` */
export function call(head, ...args) {
  const text = `${head}(${args.map(flat).join(", ")})`;
  return { flat: text, split: splitCall, opener: `${head}(`, args };
}

/** `target.first().second()`; each of `calls` starts with its dot. */
export function chain(target, ...calls) {
  const text = flat(target) + calls.map(flat).join("");
  return { flat: text, split: splitChain, opener: flat(target), target, calls };
}

/** `value as Type`, in parentheses when it is a receiver. */
export function cast(value, type, isReceiver = false) {
  const left = isReceiver ? `(${value}` : value;
  const right = isReceiver ? `as ${type})` : "as " + type;
  return { flat: left + " " + right, split: splitCast, left, right };
}

/** `value ?? fallback` */
export function orElse(value, fallback) {
  const text = `${flat(value)} ?? ${fallback}`;
  return { flat: text, split: splitOrElse, value, fallback };
}

/** `subject == null ? null : value` */
export function unlessNull(subject, value) {
  const opener = `${subject} == null`;
  const text = `${opener} ? null : ${flat(value)}`;
  return { flat: text, split: splitUnlessNull, opener, value };
}

/** `label value`, where the label ends in `:`, `=` or `=>`. */
export function labelled(label, value) {
  return {
    flat: label + " " + flat(value),
    split: splitLabelled,
    label,
    value,
  };
}

/** `if (subject != null) entry` */
export function ifNotNull(subject, entry) {
  const test = `if (${subject} != null)`;
  return { flat: `${test} ${flat(entry)}`, split: splitIfNotNull, test, entry };
}

/**
 * @param {string | object} node
 * @param {string} indent Of the line on which it starts.
 * @param {string} unit One level of indentation.
 * @param {string} ending Follows it on its last line.
 */
export function layOut(node, indent, unit, ending) {
  const line = indent + flat(node) + ending;
  if (line.length <= PAGE_WIDTH) return line;
  return (
    indent + fit(node, indent, unit, indent.length, ending.length) + ending
  );
}

function fit(node, indent, unit, column, after) {
  if (typeof node === "string") return node;
  if (column + node.flat.length + after <= PAGE_WIDTH) return node.flat;
  return node.split(node, indent, unit, column, after);
}

function onNewLine(node, indent, unit, after) {
  return `\n${indent}${fit(node, indent, unit, indent.length, after)}`;
}

function splitCall({ opener, args }, indent, unit) {
  const lines = args.map((arg) => `${onNewLine(arg, indent + unit, unit, 1)},`);
  return `${opener}${lines.join("")}\n${indent})`;
}

function splitChain({ target, calls }, indent, unit, column, after) {
  const { opener } = calls[0];
  const opensHere =
    calls.length === 1 &&
    opener !== undefined &&
    column + flat(target).length + opener.length <= PAGE_WIDTH;
  if (opensHere) return flat(target) + splitCall(calls[0], indent, unit);

  const hanging = indent + unit + unit;
  const lines = calls.map((link, index) =>
    onNewLine(link, hanging, unit, index === calls.length - 1 ? after : 0),
  );
  return fit(target, hanging, unit, column, 0) + lines.join("");
}

function splitCast({ left, right }, indent, unit) {
  return `${left}\n${indent}${unit}${unit}${right}`;
}

function splitOrElse({ value, fallback }, indent, unit, column) {
  const left = fit(value, indent, unit, column, " ??".length);
  return `${left} ??\n${indent}${fallback}`;
}

function splitUnlessNull({ opener, value }, indent, unit, _column, after) {
  const hanging = indent + unit + unit;
  const otherwise = fit(value, hanging + unit, unit, hanging.length + 2, after);
  return `${opener}\n${hanging}? null\n${hanging}: ${otherwise}`;
}

function splitLabelled({ label, value }, indent, unit, column, after) {
  const hanging = indent + unit + unit;
  const start = column + label.length + 1;
  const opensHere =
    value.opener !== undefined && start + value.opener.length <= PAGE_WIDTH;
  const prefersBelow =
    label.endsWith("=>") &&
    hanging.length + flat(value).length + after <= PAGE_WIDTH;
  if (opensHere && !prefersBelow) {
    return `${label} ${value.split(value, indent, unit, start, after)}`;
  }
  // The arms of a conditional line up under its test, not further in.
  const base = value.split === splitUnlessNull ? indent : hanging;
  return `${label}\n${hanging}${fit(value, base, unit, hanging.length, after)}`;
}

function splitIfNotNull({ test, entry }, indent, unit, _column, after) {
  return test + onNewLine(entry, indent + unit, unit, after);
}
