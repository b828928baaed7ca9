import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { ScrollView, StyleSheet, TextInput, View } from "react-native";

import { Gutter } from "./Gutter.js";
import { TextProbes } from "./TextProbes.js";
import { useLineTops } from "./use-line-tops.js";
import { useCodeMetrics } from "../../components/code/metrics.js";
import { THEMED, VERBATIM } from "../../components/TextField.js";
import { space } from "../../components/theme.js";

/** The gutter is redrawn each time the text has scrolled this far. */
const SCROLL_STEP = 400;
const ROWS_OF_MARGIN = 3;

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
  size,
  onChangeText,
  onFocusChange,
}) {
  const metrics = useCodeMetrics();
  const input = useRef(null);
  const scroller = useRef(null);
  const [scrolled, setScrolled] = useState(0);

  // A controlled selection jumps while typing, so it is only passed for the one render after a move.
  const selection = useRef({ start: 0, end: 0 });
  const [forcedSelection, forceSelection] = useState();
  useEffect(() => {
    if (!forcedSelection) return undefined;
    const timer = setTimeout(() => forceSelection(undefined), 0);
    return () => clearTimeout(timer);
  }, [forcedSelection]);

  const gutterWidth = metrics.gutterWidth(
    firstLine + text.split("\n").length - 1,
  );
  const width = Math.floor(size.width - gutterWidth - space.md);
  const { tops, probes } = useLineTops(text, width, metrics);

  // The row of a moved cursor: where its line starts, and the height of that line up to it.
  const [target, reveal] = useState(null);
  const targetBottom = target?.height && tops[target.line] + target.height;
  const pageHeight = tops.at(-1) + ROWS_OF_MARGIN * metrics.lineHeight;
  useEffect(() => {
    if (!targetBottom) return;
    const y = Math.max(0, targetBottom - ROWS_OF_MARGIN * metrics.lineHeight);
    scroller.current.scrollTo({ y, animated: false });
  }, [targetBottom, pageHeight, metrics]);

  function moveCursor(offset) {
    selection.current = { start: offset, end: offset };
    forceSelection(selection.current);
  }

  function focusAt(offset) {
    input.current.focus();
    moveCursor(offset);
    const above = text.slice(0, offset).split("\n");
    reveal({ line: above.length - 1, lead: `${above.at(-1)}.` });
  }

  useImperativeHandle(ref, () => ({
    focusAt,
    blur: () => input.current.blur(),
    insert(inserted) {
      const start = Math.min(selection.current.start, text.length);
      changeText(
        text.slice(0, start) + inserted + text.slice(selection.current.end),
      );
      moveCursor(start + inserted.length);
    },
  }));

  const hasOpened = useRef(false);
  function open() {
    if (!hasOpened.current && initialCursor !== undefined)
      focusAt(initialCursor);
    hasOpened.current = true;
  }

  // An input that is taken away sends no blur.
  const onRemoved = useEffectEvent(() => onFocusChange(false));
  useEffect(() => () => onRemoved(), []);

  function changeText(changed) {
    forceSelection(undefined);
    reveal(null);
    onChangeText(changed);
  }

  return (
    <ScrollView
      ref={scroller}
      indicatorStyle="white"
      keyboardShouldPersistTaps="always"
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) =>
        setScrolled(
          Math.round(nativeEvent.contentOffset.y / SCROLL_STEP) * SCROLL_STEP,
        )
      }
      contentContainerStyle={styles.content}
    >
      <View onLayout={open} style={styles.page}>
        {probes}
        {target && !target.height && (
          <TextProbes
            key={target.lead}
            texts={[target.lead]}
            style={[metrics.textStyle, { width }]}
            onHeights={([height]) => reveal({ ...target, height })}
          />
        )}
        <Gutter
          tops={tops}
          from={scrolled - SCROLL_STEP}
          to={scrolled + size.height + SCROLL_STEP}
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
          onSelectionChange={({ nativeEvent }) =>
            (selection.current = nativeEvent.selection)
          }
          onFocus={() => onFocusChange(true)}
          onBlur={() => onFocusChange(false)}
          style={[
            metrics.textStyle,
            styles.input,
            {
              width,
              marginLeft: gutterWidth,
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
