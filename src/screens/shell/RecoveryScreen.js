import { hide as hideSplash } from "expo-splash-screen";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "../../components/Button.js";
import { EmptyState } from "../../components/EmptyState.js";
import { colors } from "../../components/theme.js";
import { useStores } from "../../state/context.js";

/** Shown when a screen throws. The stores live outside the screens, so nothing is lost. */
export function RecoveryScreen({ retry }) {
  const stores = useStores();
  useEffect(() => {
    hideSplash();
    stores.saveDraftNow();
  }, [stores]);

  return (
    <View style={styles.screen}>
      <EmptyState
        icon="alert-triangle"
        title="Something went wrong"
        message="Your draft, history and snippets are as you left them."
      >
        <Button label="Try again" kind="primary" onPress={retry} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screen },
});
