import { StyleSheet, Text } from "react-native";

import { colors, space } from "../theme.js";

export function LineNumber({ number, width, isAtFault, metrics }) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[
        metrics.textStyle,
        styles.number,
        { width },
        isAtFault && styles.atFault,
      ]}
    >
      {number}
    </Text>
  );
}

const styles = StyleSheet.create({
  number: {
    paddingRight: space.md,
    color: colors.muted,
    textAlign: "right",
    userSelect: "none",
  },
  atFault: { color: colors.error },
});
