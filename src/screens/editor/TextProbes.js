import { useRef } from "react";
import { StyleSheet, Text, View } from "react-native";

/** Lays `texts` out unseen, wrapped as an input wraps, and reports their heights once all are known. */
export function TextProbes({ texts, style, onHeights }) {
  const heights = useRef([]);

  function record(index, height) {
    heights.current[index] = height;
    // A hidden tab measures everything as 0, and again when it is shown.
    if (texts.every((_, i) => heights.current[i] > 0))
      onHeights(heights.current);
  }

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.hidden]}>
      {texts.map((text, index) => (
        <Text
          key={index}
          allowFontScaling={false}
          textBreakStrategy="simple"
          onLayout={({ nativeEvent }) =>
            record(index, nativeEvent.layout.height)
          }
          style={[style, styles.probe]}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { overflow: "hidden", opacity: 0, pointerEvents: "none" },
  probe: { position: "absolute" },
});
