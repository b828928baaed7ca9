import { useFonts } from "expo-font";
import { DarkTheme, Stack, ThemeProvider } from "expo-router";
import { hide as hideSplash } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { AppState, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import boldFont from "../../../assets/fonts/JetBrainsMono-Bold.ttf";
import regularFont from "../../../assets/fonts/JetBrainsMono-Regular.ttf";
import { iconFont } from "../../components/Icon.js";
import { colors, fonts, MAX_APP_WIDTH } from "../../components/theme.js";
import { useStores } from "../../state/context.js";

const FONTS = {
  [fonts.regular]: regularFont,
  [fonts.bold]: boldFont,
  ...iconFont,
};
const THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.screen,
    card: colors.screen,
  },
};

/** Holds the splash screen until the fonts and the stored data are in. */
export function RootLayout() {
  const stores = useStores();
  const [hasFonts, fontError] = useFonts(FONTS);
  const [isRestored, setRestored] = useState(false);
  const isReady = isRestored && (hasFonts || fontError !== null);

  useEffect(() => {
    stores.launch().then(() => setRestored(true));
    // At once, since Android stops timers in the background.
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "active") stores.saveDraftNow();
    });
    return () => subscription.remove();
  }, [stores]);

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={styles.window}>
      <StatusBar style="light" />
      <KeyboardProvider preload={false}>
        <ThemeProvider value={THEME}>
          <View style={styles.column}>
            {isReady && <Stack screenOptions={{ headerShown: false }} />}
          </View>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: colors.sunken },
  column: {
    flex: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: MAX_APP_WIDTH,
    outlineWidth: 1,
    outlineStyle: "solid",
    outlineColor: colors.raised,
    backgroundColor: colors.screen,
  },
});
