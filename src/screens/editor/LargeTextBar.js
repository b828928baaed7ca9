import { StyleSheet, View } from "react-native";

import { Label } from "../../components/Label.js";
import { colors, space } from "../../components/theme.js";
import { Touchable } from "../../components/Touchable.js";

/** Says how a large payload is edited. With `onDone`, an excerpt is open. */
export function LargeTextBar({ onDone }) {
  return (
    <View style={styles.bar}>
      <Label size="small" tone="secondary" style={styles.message}>
        {onDone
          ? "Editing part of the payload"
          : "Large payload: tap a line to edit"}
      </Label>
      {onDone && (
        <Touchable onPress={onDone}>
          <Label tone="primary" bold>
            Done
          </Label>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: space.lg,
    backgroundColor: colors.raised,
  },
  message: { flex: 1, paddingVertical: space.xs },
});
