import Feather from "@expo/vector-icons/Feather";

import { colors } from "./theme.js";

export const iconFont = Feather.font;

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 18, tone = "text" }) {
  return <Feather aria-hidden name={name} size={size} color={colors[tone]} />;
}
