import { StyleSheet, View } from "react-native";

import { Icon } from "./Icon.js";
import { Label } from "./Label.js";
import { space } from "./theme.js";

/** Says what belongs here and how to get it. Taps pass through all but its buttons. */
export function EmptyState({ icon, title, message, children }) {
  return (
    <View style={styles.frame}>
      <View style={styles.words}>
        {icon && <Icon name={icon} size={32} tone="secondary" />}
        {title && (
          <Label bold centered>
            {title}
          </Label>
        )}
        <Label size={title ? "small" : "body"} tone="secondary" centered>
          {message}
        </Label>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.lg,
    paddingHorizontal: space.xl,
    pointerEvents: "box-none",
  },
  words: {
    alignItems: "center",
    gap: space.sm,
    maxWidth: 340,
    pointerEvents: "none",
  },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: space.md,
    pointerEvents: "box-none",
  },
});
