import { StyleSheet, View } from "react-native";

import { Label } from "./Label.js";
import { space } from "./theme.js";

/** A screen's title, with `leading` before it and `children` at the far end. */
export function Header({ title, leading, children }) {
  return (
    <View style={styles.header}>
      {leading}
      <Label
        role="heading"
        size="title"
        bold
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Label>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: 60,
    paddingHorizontal: space.lg,
  },
  title: { flex: 1 },
});
