import { StyleSheet } from "react-native";

import { Icon } from "./Icon.js";
import { Label } from "./Label.js";
import { space } from "./theme.js";
import { Touchable } from "./Touchable.js";

/** An icon over its name, in a row with its like. */
export function ToolButton({ icon, label, tone, iconSize, ...props }) {
  return (
    <Touchable aria-label={label} style={styles.tool} {...props}>
      <Icon name={icon} tone={tone} size={iconSize} />
      <Label size="tiny" tone={tone} centered>
        {label}
      </Label>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tool: { flexGrow: 1, minWidth: 64, gap: space.xs, paddingVertical: space.sm },
});
