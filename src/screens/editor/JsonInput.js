import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from "react";
import { ScrollView, StyleSheet, TextInput, View } from "react-native";

import { Gutter } from "./Gutter.js";
import { useCursorBottom } from "./use-cursor-bottom.js";
import { useFollowScroll } from "./use-follow-scroll.js";
import { useLargePaste } from "./use-large-paste.js";
import { useLineTops } from "./use-line-tops.js";
import { useCodeMetrics } from "../../components/code/metrics.js";
import { THEMED, VERBATIM } from "../../components/TextField.js";
import { space } from "../../components/theme.js";

const SPARE_ROWS = 3;

/**
 * The text input and its gutter. The input grows with its text and both scroll
 * as one, so they cannot drift apart.
 *
 * Its ref has `insert(text)`, `focusAt(offset)` and `blur()`.
 */
export function JsonInput({
  ref,
  text,
  firstLine,
  faultLine,
  initialCursor,
  paneWidth,
  onChangeText,
  onFocusChange,
}) {
  const metrics = useCodeMetrics();
  const input = useRef(null);

  // iOS starts with the cursor at the end and reports nothing until it moves.
  const selection = useRef({ start: text.length, end: text.length });
  const [cursor, follow] = useState(null);

  // A controlled selection jumps while typing, so it is only passed for a moment after a move.
  const [forcedSelection, forceSelection] = useState();
  useEffect(() => {
    if (!forcedSelection) return undefined;
    const timer = setTimeout(() => forceSelection(undefined), 0);
    return () => clearTimeout(timer);
  }, [forcedSelection]);

  const lines = useMemo(() => text.split("\n"), [text]);
  const gutterWidth = metrics.gutterWidth(firstLine + lines.length - 1);
  const width = Math.floor(paneWidth - gutterWidth - space.md);
  const { tops, probes } = useLineTops(lines, width, metrics);
  const pageHeight = tops.at(-1) + SPARE_ROWS * metrics.lineHeight;
  const textStyle = { ...metrics.textStyle, width };
  const { bottom, probe } = useCursorBottom(text, cursor?.end, tops, textStyle);
  const { scrollProps, from, to } = useFollowScroll({
    cursor,
    bottom: bottom && bottom + space.sm,
    rowHeight: metrics.lineHeight,
    pageHeight,
  });

  function select({ nativeEvent }) {
    const { start, end } = nativeEvent.selection;
    selection.current = { start, end };
    follow(
      start === end && input.current.isFocused() ? selection.current : null,
    );
  }

  function moveCursor(offset) {
    selection.current = { start: offset, end: offset };
    forceSelection(selection.current);
    follow(selection.current);
  }

  function focusAt(offset) {
    input.current.focus();
    moveCursor(offset);
  }

  function changeText(changed) {
    forceSelection(undefined);
    onChangeText(changed);
  }

  function blur() {
    follow(null);
    onFocusChange(false);
  }

  function insert(inserted) {
    const start = Math.min(selection.current.start, text.length);
    changeText(
      text.slice(0, start) + inserted + text.slice(selection.current.end),
    );
    moveCursor(start + inserted.length);
  }

  useImperativeHandle(ref, () => ({
    insert,
    focusAt,
    blur: () => input.current.blur(),
  }));
  useLargePaste(input, (pasted, range) => {
    selection.current = range;
    insert(pasted);
  });

  const hasOpened = useRef(false);
  function open() {
    if (!hasOpened.current && initialCursor !== undefined)
      focusAt(initialCursor);
    hasOpened.current = true;
  }

  // An input that is taken away sends no blur.
  const onRemoved = useEffectEvent(blur);
  useEffect(() => () => onRemoved(), []);

  return (
    <ScrollView
      indicatorStyle="white"
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.content}
      {...scrollProps}
    >
      <View onLayout={open} style={styles.page}>
        {probes}
        {probe}
        <Gutter
          tops={tops}
          from={from}
          to={to}
          firstLine={firstLine}
          faultLine={faultLine}
          width={gutterWidth}
          metrics={metrics}
        />
        <TextInput
          ref={input}
          aria-label="JSON input"
          multiline
          scrollEnabled={false}
          allowFontScaling={false}
          disableFullscreenUI
          textBreakStrategy="simple"
          value={text}
          selection={forcedSelection}
          onChangeText={changeText}
          onSelectionChange={select}
          onFocus={() => onFocusChange(true)}
          onBlur={blur}
          style={[
            textStyle,
            styles.input,
            {
              width: gutterWidth + width,
              paddingLeft: gutterWidth,
              minHeight: pageHeight,
            },
          ]}
          {...VERBATIM}
          {...THEMED}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: space.sm },
  page: { flexGrow: 1 },
  input: {
    flexGrow: 1,
    padding: 0,
    paddingTop: 0,
    overflow: "hidden",
    textAlignVertical: "top",
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
