import { memo } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";

import { highlight } from "./highlight.js";
import { LineNumber } from "./LineNumber.js";
import { colors, syntaxColors } from "../theme.js";

const spanStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(syntaxColors).map(([kind, color]) => [kind, { color }]),
  ),
);

/** One row of the code view. A row that continues a line has no number. */
export const CodeRow = memo(function CodeRow({
  text,
  start,
  number,
  isAtFault,
  keywords,
  gutterWidth,
  metrics,
  onPress,
}) {
  const style = [
    styles.row,
    { height: metrics.lineHeight },
    isAtFault && styles.atFault,
  ];
  const content = (
    <>
      <LineNumber
        number={number}
        width={gutterWidth}
        isAtFault={isAtFault}
        metrics={metrics}
      />
      <Text allowFontScaling={false} style={[metrics.textStyle, styles.code]}>
        {keywords
          ? highlight(text, keywords).map((span, index) =>
              span.kind ? (
                <Text key={index} style={spanStyles[span.kind]}>
                  {span.text}
                </Text>
              ) : (
                span.text
              ),
            )
          : text}
      </Text>
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Pressable
      accessibilityHint="Edits the text around this line"
      onPress={() => onPress(start)}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", overflow: "hidden" },
  code: { flex: 1 },
  atFault: { backgroundColor: colors.errorWash },
  pressed: { backgroundColor: colors.selected },
});
