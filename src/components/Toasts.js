import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Icon } from "./Icon.js";
import { keepFocus } from "./keep-focus.js";
import { Label } from "./Label.js";
import { colors, radius, space, TOUCH_TARGET } from "./theme.js";
import { Touchable } from "./Touchable.js";
import { useStores } from "../state/context.js";

/**
 * Shows the toasts at the foot of its parent, so that they cover none of a
 * screen's controls. Errors show anywhere, and the rest only at their `place`.
 */
export function Toasts({ place }) {
  const { toasts } = useStores();
  const visible = useStore(toasts, (state) => state.visible);
  if (!useIsFocused()) return null;
  return (
    <View style={styles.stack}>
      {visible
        .filter((toast) => !toast.place || toast.place === place)
        .map((toast) => (
          <Toast
            key={toast.group}
            toast={toast}
            onUndo={() => toasts.undo(toast.group)}
          />
        ))}
    </View>
  );
}

function Toast({ toast, onUndo }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  return (
    <View role="alert" style={styles.toast} {...keepFocus}>
      {toast.isError && <Icon name="alert-circle" tone="error" size={16} />}
      <Label style={styles.message}>{toast.message}</Label>
      {toast.onUndo && (
        <Touchable hitSlop={space.sm} onPress={onUndo}>
          <Label tone="primary" bold>
            Undo
          </Label>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: "absolute",
    left: space.lg,
    right: space.lg,
    bottom: space.md,
    alignItems: "center",
    gap: space.sm,
    pointerEvents: "box-none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    width: "100%",
    maxWidth: 480,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.selected,
    backgroundColor: colors.raised,
    boxShadow: `0 4px 16px ${colors.scrim}`,
  },
  message: { flex: 1, paddingVertical: space.md },
});
