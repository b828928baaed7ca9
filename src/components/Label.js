import { Text } from "react-native";

import { colors, fonts, textSizes } from "./theme.js";

// Tiny text names icons in rows of four, which have little room to grow.
const MAX_SCALE = { title: 1.3, body: 1.6, small: 1.6, tiny: 1.15 };

/** All text outside code. `tone` names a theme colour. */
export function Label({
  size = "body",
  tone = "text",
  bold,
  centered,
  style,
  ...props
}) {
  const look = {
    color: colors[tone],
    fontFamily: bold ? fonts.bold : fonts.regular,
    textAlign: centered ? "center" : undefined,
  };
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALE[size]}
      style={[textSizes[size], look, style]}
      {...props}
    />
  );
}
