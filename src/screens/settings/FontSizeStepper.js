import { StyleSheet, Text, View } from "react-native";

import { useCodeMetrics } from "../../components/code/metrics.js";
import { IconButton } from "../../components/IconButton.js";
import { colors, radius } from "../../components/theme.js";
import { FONT_SIZES } from "../../storage/format.js";

/** Shows the size in code of that size. */
export function FontSizeStepper({ value, onChange }) {
  const { textStyle } = useCodeMetrics();
  return (
    <View style={styles.track}>
      <IconButton
        icon="minus"
        label="Smaller font"
        disabled={value <= FONT_SIZES.min}
        onPress={() => onChange(value - 1)}
        style={styles.step}
      />
      <Text
        aria-label={`Font size ${value}`}
        aria-live="polite"
        allowFontScaling={false}
        style={textStyle}
      >{`"size": ${value}`}</Text>
      <IconButton
        icon="plus"
        label="Larger font"
        disabled={value >= FONT_SIZES.max}
        onPress={() => onChange(value + 1)}
        style={styles.step}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    padding: 2,
    borderRadius: radius.control,
    backgroundColor: colors.sunken,
  },
  step: {
    width: 56,
    borderRadius: radius.control - 2,
    backgroundColor: colors.raised,
  },
});
