import { LANGUAGES } from "../../../generator/index.js";
import { runInSlices } from "../../../text/slices.js";
import { highlight } from "../highlight.js";
import { findRows, rowText } from "../rows.js";

test.each([
  [
    "dart",
    "a: (json['it\\'s //'] as num).toDouble() ?? 0.0, // x",
    "string:'it\\'s //' keyword:as type:num function:toDouble number:0.0 comment:// x",
  ],
  [
    "freezed",
    "@freezed class A with _$A {",
    "annotation:@freezed keyword:class type:A keyword:with type:_$A",
  ],
  [
    "typescript",
    "readonly export?: string | null;",
    "keyword:readonly type:string keyword:null",
  ],
  [
    "kotlin",
    '@SerializedName("data") val data: Int',
    'annotation:@SerializedName string:"data" keyword:val type:Int',
  ],
])("highlights %s", (language, line, expected) => {
  const spans = highlight(line, LANGUAGES[language].target.keywords);
  expect(spans.map(({ text }) => text).join("")).toBe(line);
  const coloured = spans
    .filter(({ kind }) => kind)
    .map(({ kind, text }) => `${kind}:${text}`);
  expect(coloured.join(" ")).toBe(expected);
});

test("a long line continues on further rows, with its emoji whole", async () => {
  const rows = await runInSlices(findRows("abcd\n\nabc😀efg\n", 4));
  expect(rows.starts.map((_, index) => rowText(rows, index))).toEqual([
    "abcd",
    "",
    "abc",
    "😀ef",
    "g",
    "",
  ]);
});
