import { useEffect, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { colors, radius, space } from "./theme.js";

const SPINNER_DELAY_MS = 200;

/** Whether `isBusy` has held long enough to deserve a spinner. */
export function useIsSlow(isBusy) {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    if (!isBusy) return undefined;
    const timer = setTimeout(() => setSlow(true), SPINNER_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [isBusy]);
  return isSlow;
}

/** A spinner in the middle of its parent, once the work has proved slow. */
export function Busy({ active }) {
  if (!useIsSlow(active)) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.frame]}>
      <View style={styles.plate}>
        <ActivityIndicator
          aria-label="Working"
          size="large"
          color={colors.primary}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  plate: {
    padding: space.lg,
    borderRadius: radius.panel,
    backgroundColor: colors.sunken,
  },
});
