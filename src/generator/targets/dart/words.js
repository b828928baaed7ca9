// Dart's vocabulary, which Freezed extends.

import { createQuoter, wordSet } from "../common.js";

export const quote = createQuoter("'", "$");

export const HIGHLIGHTED = wordSet(`
  abstract as class const factory false final get if import null part required
  set this with
`);

// `await` and `yield` can name a field, but no async function could read it.
export const RESERVED_WORDS = wordSet(`
  assert await break case catch class const continue default do else enum
  extends false final finally for if in is new null rethrow return super switch
  this throw true try var void while with yield
  hashCode noSuchMethod runtimeType toString toJson
  bool double dynamic int num
`);

// All that dart:core exports, then the names that Flutter code uses every day.
export const TYPE_NAMES = wordSet(`
  ArgumentError AssertionError BigInt Comparable Comparator
  ConcurrentModificationError DateTime DateTimeCopyWith Deprecated Duration Enum
  EnumByName EnumName Error Exception Expando Finalizer FormatException Function
  Future FutureExtensions FutureIterable IndexError
  IntegerDivisionByZeroException Invocation Iterable IterableExtensions Iterator
  List Map MapEntry Match Never NoSuchMethodError Null NullableIterableExtensions
  Object OutOfMemoryError ParallelWaitError Pattern RangeError Record RegExp
  RegExpMatch RuneIterator Runes Set Sink StackOverflowError StackTrace
  StateError Stopwatch Stream String StringBuffer StringSink Symbol Type
  TypeError UnimplementedError UnsupportedError Uri UriData WeakReference

  Card Color Column Container Icon Image Key Row Size State Text Theme Widget
`);
