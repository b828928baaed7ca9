import { ActivityIndicator, StyleSheet } from "react-native";

import { Icon } from "./Icon.js";
import { Label } from "./Label.js";
import { colors, radius, space } from "./theme.js";
import { Touchable } from "./Touchable.js";

const TONES = {
  primary: "screen",
  danger: "screen",
  accent: "primary",
  plain: "text",
};

/** @param {{ kind?: "primary" | "danger" | "accent" | "plain", pill?: boolean, busy?: boolean }} props */
export function Button({
  label,
  kind = "plain",
  icon,
  iconAfter,
  pill,
  busy,
  style,
  ...props
}) {
  const tone = TONES[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      style={[styles.button, styles[kind], pill && styles.pill, style]}
      {...props}
    >
      {icon && <Icon name={icon} tone={tone} size={pill ? 14 : 18} />}
      <Label
        size={pill ? "small" : "body"}
        tone={tone}
        bold={tone === "screen"}
        centered
        style={styles.label}
      >
        {label}
      </Label>
      {busy && <ActivityIndicator aria-label="Working" color={colors[tone]} />}
      {iconAfter && !busy && <Icon name={iconAfter} tone={tone} size={20} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  primary: { backgroundColor: colors.primary, borderColor: colors.primary },
  danger: { backgroundColor: colors.error, borderColor: colors.error },
  accent: { borderColor: colors.primary },
  plain: { borderColor: colors.selected },
  pill: { borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
