import 'dart:convert';
import 'dart:io';

/// Reads `<name>.json` with [fromJson], writes it back, and prints one line of
/// JSON that lists what went wrong.
///
/// With [fillsDefaults], whatever was null or missing may come back as anything.
void verify(
  String name,
  dynamic Function(Map<String, dynamic>) fromJson, {
  required bool fillsDefaults,
}) {
  final nullKeys = <Object?>{};
  final document = jsonDecode(
    File('$name.json').readAsStringSync(),
    reviver: (key, value) {
      if (value == null) nullKeys.add(key);
      return value;
    },
  );

  Iterable<String> differences(Object? sent, Object? got, String path) sync* {
    switch ((sent, got)) {
      case (null, _) when fillsDefaults:
        return;
      case (Map<String, dynamic> a, Map<String, dynamic> b):
        for (final key in a.keys) {
          if (!b.containsKey(key)) yield '$path/$key was dropped';
          yield* differences(a[key], b[key], '$path/$key');
        }
        for (final key in b.keys.where((key) => !a.containsKey(key))) {
          final nullElsewhere = b[key] == null && nullKeys.contains(key);
          if (!fillsDefaults && !nullElsewhere) yield '$path/$key was added';
        }
      case (List<dynamic> a, List<dynamic> b) when a.length == b.length:
        for (final (index, item) in a.indexed) {
          yield* differences(item, b[index], '$path/$index');
        }
      case _ when sent != got:
        yield '$path: $sent became $got';
    }
  }

  final faults = <String>[];
  for (final element in document is List ? document : [document]) {
    if (element is! Map<String, dynamic>) continue;
    try {
      faults.addAll(differences(element, fromJson(element).toJson(), ''));
    } catch (error) {
      faults.add('threw $error');
    }
  }
  print(jsonEncode({'name': name, 'faults': faults}));
}
