import { Pressable, StyleSheet } from "react-native";

import { opacity, TOUCH_TARGET } from "./theme.js";

/** The base of every control: large enough for a thumb, and dimmed when pressed or disabled. */
export function Touchable({ style, disabled, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
