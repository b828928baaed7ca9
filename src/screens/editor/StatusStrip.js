import { useEffect } from "react";
import { AccessibilityInfo, Pressable, StyleSheet, View } from "react-native";
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { useStore } from "zustand";

import { Icon } from "../../components/Icon.js";
import { keepFocus } from "../../components/keep-focus.js";
import { Label } from "../../components/Label.js";
import {
  colors,
  opacity,
  space,
  TOUCH_TARGET,
} from "../../components/theme.js";
import { useStores } from "../../state/context.js";

const LOOKS = {
  empty: { text: "Waiting for JSON", tone: "secondary" },
  checking: { text: "Checking…", tone: "secondary" },
  valid: { text: "Valid JSON", tone: "valid", icon: "check-circle" },
  invalid: { tone: "error", icon: "alert-circle" },
  refused: { tone: "error", icon: "alert-circle" },
};

function textOf({ status, line, col, message }) {
  return status === "invalid"
    ? `Line ${line}, col ${col}: ${message}`
    : (message ?? LOOKS[status].text);
}

// A change of colour is no motion, and it is the only answer that a refusal gets.
const fade = (to, duration) =>
  withTiming(to, { duration, reduceMotion: ReduceMotion.Never });

export function StatusStrip({ onPressError }) {
  const { editor } = useStores();
  const validation = useStore(editor, (state) => state.validation);
  const glow = useSharedValue(0);
  const glowStyle = useAnimatedStyle(() => ({ opacity: glow.get() }));

  useEffect(
    () =>
      editor.subscribe((state, previous) => {
        if (state.flashes === previous.flashes) return;
        glow.set(
          withSequence(ReduceMotion.Never, fade(0.45, 60), fade(0, 500)),
        );
        AccessibilityInfo.announceForAccessibility(textOf(state.validation));
      }),
    [editor, glow],
  );

  const { tone, icon } = LOOKS[validation.status];
  const hasPosition = validation.status === "invalid";
  return (
    <View
      testID="status"
      aria-live="polite"
      style={styles.strip}
      {...keepFocus}
    >
      <Animated.View
        testID="flash"
        style={[StyleSheet.absoluteFill, styles.glow, glowStyle]}
      />
      <Pressable
        role={hasPosition ? "button" : undefined}
        accessibilityHint={
          hasPosition ? "Moves the cursor to the error" : undefined
        }
        tabIndex={hasPosition ? 0 : -1}
        onPress={
          hasPosition ? () => onPressError(validation.offset) : undefined
        }
        style={({ pressed }) => [
          styles.content,
          pressed && hasPosition && styles.pressed,
        ]}
      >
        {icon && <Icon name={icon} tone={tone} size={16} />}
        <Label size="small" tone={tone} style={styles.text}>
          {textOf(validation)}
        </Label>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { backgroundColor: colors.sunken },
  glow: { backgroundColor: colors.error },
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  pressed: { opacity: opacity.pressed },
  text: { flex: 1 },
});
