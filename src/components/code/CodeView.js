import { useCallback, useEffect, useState } from "react";
import { ScrollView, StyleSheet, View, VirtualizedList } from "react-native";

import { CodeRow } from "./CodeRow.js";
import { columnsOf, useCodeMetrics } from "./metrics.js";
import { findRows, rowText } from "./rows.js";
import { indexAt } from "../../text/lines.js";
import { runInSlices } from "../../text/slices.js";
import { Busy } from "../Busy.js";
import { space } from "../theme.js";

/**
 * Read-only text of any size, with line numbers. Only the rows near the screen
 * exist, and it scrolls both ways.
 *
 * @param {object} props
 * @param {string} props.text
 * @param {number} props.rowLength A longer line continues on the next row.
 * @param {Set<string>} [props.keywords] Turns highlighting on.
 * @param {number} [props.faultOffset] Its row is marked.
 * @param {number} [props.initialOffset] Its row is in view at first.
 * @param {(offset: number) => void} [props.onPressRow]
 */
export function CodeView({ text, rowLength, label, ...props }) {
  const rows = useRows(text, rowLength);
  return (
    <View aria-label={label} style={styles.frame}>
      {rows && <RowList rows={rows} {...props} />}
      <Busy active={rows?.text !== text} />
    </View>
  );
}

/** The last text's rows stay until the next are ready. */
function useRows(text, rowLength) {
  const [rows, setRows] = useState(null);
  useEffect(() => {
    const controller = new AbortController();
    runInSlices(findRows(text, rowLength), controller.signal).then((found) => {
      if (!controller.signal.aborted) setRows(found);
    });
    return () => controller.abort();
  }, [text, rowLength]);
  return rows;
}

function RowList({
  rows,
  keywords,
  faultOffset,
  initialOffset = 0,
  onPressRow,
}) {
  const metrics = useCodeMetrics();
  const { starts, lineStarts } = rows;
  const gutterWidth = metrics.gutterWidth(lineStarts.length);
  const faultRow =
    faultOffset === undefined ? -1 : indexAt(starts, faultOffset);

  // Tabs and East Asian text are wider than their length says; rows reveal that as they appear.
  const [widest, setWidest] = useState(0);
  const widen = useCallback(({ viewableItems }) => {
    const widths = viewableItems.map(({ item }) => columnsOf(item));
    setWidest((current) => Math.max(current, ...widths));
  }, []);
  const width =
    gutterWidth + Math.max(rows.longest, widest) * metrics.charWidth + space.lg;

  function renderRow({ item, index }) {
    const line = indexAt(lineStarts, starts[index]);
    return (
      <CodeRow
        text={item}
        start={starts[index]}
        number={lineStarts[line] === starts[index] ? line + 1 : ""}
        isAtFault={index === faultRow}
        keywords={keywords}
        gutterWidth={gutterWidth}
        metrics={metrics}
        onPress={onPressRow}
      />
    );
  }

  return (
    <ScrollView
      horizontal
      bounces={false}
      indicatorStyle="white"
      contentContainerStyle={[styles.page, { width }]}
    >
      <VirtualizedList
        data={rows}
        getItem={rowText}
        getItemCount={() => starts.length}
        getItemLayout={(_, index) => ({
          index,
          length: metrics.lineHeight,
          offset: space.sm + index * metrics.lineHeight,
        })}
        keyExtractor={(_, index) => String(index)}
        renderItem={renderRow}
        initialScrollIndex={Math.max(0, indexAt(starts, initialOffset) - 3)}
        initialNumToRender={16}
        maxToRenderPerBatch={16}
        updateCellsBatchingPeriod={16}
        windowSize={5}
        onViewableItemsChanged={widen}
        indicatorStyle="white"
        nestedScrollEnabled
        contentContainerStyle={styles.rows}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  page: { minWidth: "100%" },
  rows: { paddingVertical: space.sm },
});
