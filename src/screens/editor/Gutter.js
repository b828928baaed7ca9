import { StyleSheet, View } from "react-native";

import { LineNumber } from "../../components/code/LineNumber.js";
import { colors, space } from "../../components/theme.js";
import { indexAt } from "../../text/lines.js";

const MAX_WASHED_ROWS = 4;

/** Lies behind the input: the numbers of the lines between two heights, and the mark on the line at fault. */
export function Gutter({
  tops,
  from,
  to,
  firstLine,
  faultLine,
  width,
  metrics,
}) {
  const lines = [];
  const last = Math.min(indexAt(tops, to), tops.length - 2);
  for (let index = indexAt(tops, from); index <= last; index++) {
    const number = firstLine + index;
    const isAtFault = number === faultLine;
    const place = { top: tops[index], height: tops[index + 1] - tops[index] };
    // A minified payload is one line: washing all of it would point at nothing.
    if (place.height > MAX_WASHED_ROWS * metrics.lineHeight)
      place.width = width - space.sm;
    lines.push(
      <View
        key={number}
        style={[styles.line, place, isAtFault && styles.atFault]}
      >
        <LineNumber
          number={number}
          width={width}
          isAtFault={isAtFault}
          metrics={metrics}
        />
      </View>,
    );
  }
  return (
    <View testID="gutter" style={[StyleSheet.absoluteFill, styles.gutter]}>
      {lines}
    </View>
  );
}

const styles = StyleSheet.create({
  gutter: { pointerEvents: "none" },
  line: { position: "absolute", width: "100%" },
  atFault: { backgroundColor: colors.errorWash },
});
