/**
 * Payloads, each a kind of fault that generators make, with the fragments that
 * each target must print for it (model-labelled). Jest checks the fragments,
 * and `npm run test:dart` compiles and round-trips the same payloads.
 *
 * `classes` lists the Dart classes in order.
 */

const wide = (count, value) =>
  JSON.stringify(
    Object.fromEntries(
      Array.from({ length: count }, (_, i) => [`r${i}`, value]),
    ),
  );

export const generatorCases = [
  {
    name: "big integers",
    json: '{"serial":9007199254740995,"supply":31000000000000000001,"max":9223372036854775807,"min":-9223372036854775808,"over":9223372036854775808}',
    dart: [
      "final int serial;\n",
      "final double supply; // precision is lost",
      "final int max;",
      "final int min;",
      "final double over;",
    ],
    kotlin: [
      "import java.math.BigInteger",
      "val serial: Long",
      "val supply: BigInteger",
    ],
  },
  {
    name: "capitalised keys",
    json: '{"BinCode":"s","SKU":"k","MAX_LOAD":9}',
    dart: [
      "binCode: json['BinCode']",
      "sku: json['SKU']",
      "maxLoad: json['MAX_LOAD']",
    ],
    typescript: ['"SKU": string;'],
  },
  {
    name: "classes named like core types",
    json: '{"list":[{"a":1}],"map":{"b":1},"string":{"c":1},"function":{"d":1},"object":{"e":1},"type":{"f":1},"image":{"g":1},"json_key":{"h":1}}',
    classes: [
      "Root",
      "ListModel",
      "MapModel",
      "StringModel",
      "FunctionModel",
      "ObjectModel",
      "TypeModel",
      "ImageModel",
      "JsonKey",
    ],
    freezed: ["class JsonKeyModel "],
    typescript: ["interface List ", "interface MapModel ", "interface Image "],
    kotlin: ["class ListModel(", "class Type("],
  },
  {
    name: "strings that look like dates",
    json: '{"due":"2027-03-04T09:30:00+05:30","lot":"2027-02-31"}',
    dart: ["final String due;", "final String lot;"],
  },
  {
    name: "dollars in keys",
    json: '{"$kind":"x","cost$":2,"${a}":3}',
    dart: ["kind: json['\\$kind']", "cost: json['cost\\$']", "json['\\${a}']"],
    freezed: ["@JsonKey(name: '\\$kind') required String kind"],
    kotlin: [
      '@SerializedName("\\$kind") val kind',
      '@SerializedName("cost\\$") val cost',
    ],
  },
  {
    name: "an empty array",
    json: '[{"vouchers":[],"ids":[]},{"vouchers":[],"ids":[1]}]',
    dart: ["final List<dynamic> vouchers;\n", "final List<int> ids;"],
    typescript: ["vouchers: unknown[];"],
    kotlin: ["val vouchers: List<Any?>"],
  },
  {
    name: "keys without letters",
    json: '{"":"blank","_":1,"%":{"part":4}}',
    dart: ["field: json['']", "field2: json['_']", "final Field field3;"],
  },
  {
    name: "empty objects",
    json: '{"extras":{},"slots":[{}]}',
    dart: ["const Extras();", "=> const Slot();", "toJson() => {};"],
    freezed: ["const factory Extras() = _Extras;"],
    typescript: ["export interface Extras {}"],
    kotlin: ["\nclass Extras\n"],
  },
  {
    name: "fields named like types",
    json: '{"num":1,"int":2,"double":0.5,"bool":true,"dynamic":null}',
    dart: [
      "int num$;",
      "int int$;",
      "double double$;",
      "bool bool$;",
      "dynamic dynamic$;",
    ],
  },
  {
    name: "nested models",
    json: '{"pallets":[{"weight":3}]}',
    dart: ["'pallets': pallets.map((e) => e.toJson()).toList()"],
    freezed: [
      "// ignore_for_file: invalid_annotation_target",
      "@JsonSerializable(explicitToJson: true)\n  const factory Root({",
    ],
  },
  {
    name: "an object keyed by ids",
    json: '{"rooms":{"11":{"beds":1},"12":{"beds":2},"25":{"beds":2,"view":true}}}',
    classes: ["Root", "Room"],
    dart: [
      "final Map<String, Room> rooms;",
      "final int beds;",
      "final bool? view;",
    ],
    typescript: ["rooms: Record<string, Room>;"],
    kotlin: ["val rooms: Map<String, Room>"],
  },
  {
    name: "dates and UUIDs as keys, spread over elements",
    json: JSON.stringify(
      [1, 2, 3].map((n) => ({
        rates: { [`2027-01-0${n}`]: n === 2 ? null : n / 2 },
        seats: { [`123e4567-e89b-12d3-a456-42661417400${n}`]: { [n]: "x" } },
      })),
    ),
    dart: [
      "final Map<String, double?> rates;",
      "final Map<String, Map<String, String>> seats;",
    ],
  },
  {
    name: "id-like keys that make no map",
    json: '{"1":{"1":0,"2":0},"2":{"1":0,"2":"a","3":0},"3":{"1":0,"2":0,"2027-01-01":0}}',
    classes: ["Root", "Field1", "Field2", "Field3"],
  },
  {
    name: "keys with spaces",
    json: '{"closing time":"5","baker\'s note":{"say \\"hi\\"":"x"}}',
    dart: ["final BakersNote bakersNote;"],
    typescript: [
      '"closing time": string;',
      '"baker\'s note": BakersNote;',
      '"say \\"hi\\"": string;',
    ],
  },
  {
    name: "the widest Kotlin data class",
    json: wide(124, 0.5),
    kotlin: ["data class Root("],
  },
  {
    name: "too wide for a Kotlin constructor",
    json: wide(125, 0.5),
    kotlin: ['\nclass Root {\n  @SerializedName("r0") val r0: Double = 0.0\n'],
  },
  {
    name: "too wide for a Dart constructor",
    json: `{"link":{"to":[{"a":null}]},${wide(17000, 1).slice(1)}`,
    dart: [
      "int get r16999 => _json['r16999'] as int;",
      "toJson() => {..._json};",
    ],
  },
  {
    name: "a byte-order mark",
    json: '\ufeff{"ready":true}',
    dart: ["final bool ready;"],
  },
  {
    name: "keys that start with a digit",
    json: '{"7d_change":1.5,"3ds":{"on":true},"404":"gone"}',
    dart: ["double field7dChange;", "Field3ds field3ds;", "String field404;"],
  },
  {
    name: "lists of lists",
    json: '{"route":[[4,0.5],[7.25,9]],"seats":[[{"free":true}],[]]}',
    dart: ["List<List<double>> route;", "List<List<Seat>> seats;"],
    typescript: ["seats: Seat[][];"],
  },
  {
    name: "a long in one element",
    json: '[{"up":5,"down":1,"edge":2147483647},{"up":2147483648,"down":-2147483649,"edge":-2147483648}]',
    kotlin: ["val up: Long", "val down: Long", "val edge: Int"],
  },
  {
    name: "keys outside ASCII",
    json: '{"名前":"a","город":{"ключ":1},"größe":2}',
    dart: ["field: json['名前']", "Gorod gorod;", "int groesse;"],
  },
  {
    name: "nulls inside lists",
    json: '{"laps":[70,null],"riders":[null,{"bib":3}]}',
    dart: ["List<int?> laps;", "List<Rider?> riders;"],
    typescript: ["riders: (Rider | null)[];"],
    kotlin: ["val laps: List<Int?>"],
  },
  {
    name: "a value that is only ever null",
    json: '{"tenant":null}',
    dart: ["final dynamic tenant;\n", "{'tenant': tenant}"],
    typescript: ["tenant: unknown;\n"],
    kotlin: ["val tenant: Any? = null,\n"],
  },
  {
    name: "null, missing, both and mixed",
    json: '[{"pin":4,"gate":"A","tag":"t","ref":1},{"pin":null,"tag":null,"ref":"r"},{"pin":1,"ref":2}]',
    dart: [
      "final int? pin;",
      "\n    'pin': pin,",
      "if (gate != null) 'gate': gate,",
      "\n    'tag': tag,",
      "final dynamic ref; // mixed types",
    ],
    freezed: [
      "    int? pin,",
      "@JsonKey(includeIfNull: false) String? gate,",
      "required dynamic ref, // mixed types",
    ],
    typescript: [
      "pin: number | null;",
      "gate?: string;",
      "tag?: string | null;",
      "ref: unknown; // mixed types",
    ],
    kotlin: [
      "val pin: Int? = null",
      "val gate: String? = null",
      "val ref: Any?, // mixed types",
    ],
  },
  {
    name: "keys named like members",
    json: '{"hash_code":1,"runtime_type":1,"to_string":1,"no_such_method":1,"to_json":1,"copy_with":1}',
    dart: [
      "int hashCode$;",
      "int runtimeType$;",
      "int toString$;",
      "int noSuchMethod$;",
      "int toJson$;",
      "int copyWith;",
    ],
    freezed: ["int copyWith$,", "int hashCode$,"],
  },
  {
    name: "keys named like what Freezed generates",
    json: '{"call":1,"freezed":1,"use_result":1,"root_patterns":{},"t_result":{}}',
    freezed: [
      "int call$,",
      "int freezed$,",
      "int useResult$,",
      "class RootPatternsModel ",
      "class TResultModel ",
    ],
  },
  {
    name: "a list of strings",
    json: '{"sides":["rice","beans"]}',
    dart: ["List<String> sides;", ".map((e) => e as String)"],
  },
  {
    name: "quotes, controls and lone surrogates in keys",
    json: '{"chef\'s pick":1,"9\\" tin":2,"two\\nlines":3,"a\\\\b":4,"x\\u202ey":5,"\\ud800":6,"😀":7}',
    dart: [
      "chefsPick: json['chef\\'s pick']",
      "json['9\" tin']",
      "json['two\\nlines']",
      "json['a\\\\b']",
      "json['x\\u202Ey']",
      "json['\\uD800']",
      "json['😀']",
    ],
    kotlin: ['("9\\" tin")', '("two\\nlines")', '("\\uD800")'],
  },
  {
    name: "repeated strings",
    json: JSON.stringify(
      Array.from({ length: 30 }, (_, i) => ({
        remark: i % 2 ? "late" : "fine",
      })),
    ),
    dart: ["final String remark;"],
  },
  {
    name: "reserved words",
    json: '{"class":1,"default":1,"in":1,"new":1,"when":1,"val":1,"type":1,"get":1,"on":1,"json":1,"required":1}',
    dart: [
      "class$;",
      "default$;",
      "in$;",
      "new$;",
      "int when;",
      "int val;",
      "int type;",
      "int get;",
      "int on;",
      "int json;",
      "int required;",
    ],
    kotlin: [
      "val class_:",
      "val in_:",
      "val when_:",
      "val val_:",
      "val default:",
    ],
    typescript: ["  class: number;"],
  },
  {
    name: "a top-level array",
    json: '[{"isbn":"a"},{"isbn":"b"}]',
    classes: ["Root"],
    dart: [
      "// The JSON is a list of Root.",
      "//     .map((e) => Root.fromJson(",
    ],
    freezed: ["// The JSON is a list of Root."],
    typescript: ["// const items = JSON.parse(text) as Root[];"],
    kotlin: ["Array<Root>::class.java"],
  },
  {
    name: "a top-level array with a stray element",
    json: '[{"lane":1},"gap",{"lane":2}]',
    dart: [
      "// 1 element is not an object and was left out.\n// The JSON",
      ".whereType<Map<String, dynamic>>()",
      "final int lane;",
    ],
  },
  {
    name: "a top-level array with several stray elements",
    json: '[null,{"lane":1},[{"other":1},2]]',
    classes: ["Root"],
    typescript: ["// 2 elements are not objects and were left out."],
  },
  {
    name: "one name, different shapes",
    json: '{"box":{"size":1,"box":{"colour":"red"}}}',
    classes: ["Root", "Box", "Box2"],
  },
  {
    name: "one name, one shape",
    json: '{"from":{"door":1,"place":{"zip":"1"}},"to":{"floor":2,"place":{"zip":"2"}}}',
    classes: ["Root", "From", "Place", "To"],
  },
  {
    name: "half of the keys merge, and fewer do not",
    json: '{"a":{"user":{"w":1,"x":1,"y":1,"z":1}},"b":{"user":{"w":1.5,"x":1}},"c":{"user":{"w":1}}}',
    classes: ["Root", "A", "User", "B", "C", "User2"],
    dart: ["final double w;\n  final int x;\n  final int? y;"],
  },
  {
    name: "a merge that would make a field mixed",
    json: '{"a":{"tag":{"ids":[1]}},"b":{"tag":{"ids":["x"]}}}',
    classes: ["Root", "A", "Tag", "B", "Tag2"],
  },
  {
    name: "a merge that fails further down leaves no trace",
    json: '{"a":{"pet":{"n":1,"vet":{"x":1}}},"b":{"pet":{"n":null,"age":2,"vet":{"y":1}}}}',
    classes: ["Root", "A", "Pet", "Vet", "B", "Pet2", "Vet2"],
    dart: ["const Pet({required this.n, required this.vet});"],
  },
  {
    name: "one shape under different names",
    json: '{"home":{"zip":"1"},"work":{"zip":"2"}}',
    classes: ["Root", "Home", "Work"],
  },
  {
    name: "numbering in document order",
    json: '[{"a":{},"b":{"item":{"x":1}}},{"a":{"item":{"y":1}},"item2":{"z":1}}]',
    dart: [
      "const Item({required this.x})",
      "const Item3({required this.y})",
      "const Item2({required this.z})",
    ],
  },
  {
    name: "a tree with empty leaves",
    json: '{"folders":[{"label":"a","folders":[{"label":"b","folders":[]}]}]}',
    classes: ["Root", "Folder"],
    dart: ["final String label;\n  final List<Folder> folders;"],
  },
  {
    name: "a chain whose ends conflict",
    json: '{"next":{"v":1,"next":{"v":null,"next":{"v":"x","next":null}}}}',
    classes: ["Root", "Next", "Next2"],
    dart: ["final int v;", "final String? v;\n  final Next2? next;"],
  },
  {
    name: "two classes that contain each other",
    json: '{"team":{"id":1,"lead":{"age":1,"team":{"id":2,"lead":{"age":2}}}}}',
    classes: ["Root", "Team", "Lead"],
    dart: ["final Lead lead;", "final Team? team;"],
  },
  {
    name: "keys that want one name",
    json: '{"_id":"k","id":4}',
    dart: ["final String id2;", "final int id;"],
  },
  {
    name: "a key written twice",
    json: '[{"a":1,"\\u0061":2.5},{"b":1}]',
    dart: ["final double? a;"],
  },
  {
    name: "keys that JavaScript objects have",
    json: '{"__proto__":{"a":1},"constructor":{"b":1},"2":1,"1":1}',
    dart: [
      "final Proto proto;\n  final Constructor constructor;\n  final int field2;\n  final int field1;",
    ],
  },
  {
    name: "whole-valued decimals",
    json: '{"balance":0.0,"rate":40.0,"mass":1e3}',
    dart: ["double balance;", "double rate;", "double mass;"],
  },
  {
    name: "the odd one out in a long run of numbers",
    json: `{${Object.entries({ a: ["1", "2.5"], b: ["1", "1e2"], c: ["1", "2147483648"], d: ["0.5", "9007199254740994"], e: ["1", "null"] }).map(([key, [usual, odd]]) => `"${key}":[${`${usual}, `.repeat(700)}${odd},${usual}]`)}}`,
    dart: [
      "List<double> a;",
      "List<double> b;",
      "List<double> d; // precision",
      "List<int?> e;",
    ],
    kotlin: ["val c: List<Long>"],
  },
  {
    name: "the deepest nesting",
    json: `{"cells":${"[null,".repeat(30)}{"on":true}${"]".repeat(30)}}`,
    classes: ["Root", "Cell"],
  },
];
