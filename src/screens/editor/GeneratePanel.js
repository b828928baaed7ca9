import { router, useNavigation } from "expo-router";
import { Keyboard, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { useIsSlow } from "../../components/Busy.js";
import { Button } from "../../components/Button.js";
import { LanguageSelector } from "../../components/Language.js";
import {
  FIELD_HEIGHT,
  TextField,
  VERBATIM,
} from "../../components/TextField.js";
import { space } from "../../components/theme.js";
import { rootNameError } from "../../generator/index.js";
import { useStores } from "../../state/context.js";

export function GeneratePanel() {
  const { editor, output } = useStores();
  const navigation = useNavigation();
  const rootName = useStore(editor, (state) => state.rootName);
  const language = useStore(editor, (state) => state.language);
  const isValid = useStore(
    editor,
    (state) => state.validation.status === "valid",
  );
  const isSlow = useIsSlow(useStore(output, (state) => state.isGenerating));
  const nameError = rootNameError(rootName);

  async function generate() {
    Keyboard.dismiss();
    if ((await output.generate()) && navigation.isFocused())
      router.navigate("/output");
  }

  return (
    <View style={styles.panel}>
      <LanguageSelector
        label="Language"
        value={language}
        onChange={(chosen) => editor.configure({ language: chosen })}
        style={styles.half}
      />
      <View style={[styles.half, styles.row]}>
        <TextField
          label="Root class"
          value={rootName}
          error={nameError}
          onChangeText={(typed) => editor.configure({ rootName: typed })}
          style={styles.field}
          {...VERBATIM}
        />
        <Button
          label="Generate"
          kind="primary"
          iconAfter="arrow-right"
          busy={isSlow}
          disabled={!isValid || nameError !== null}
          onPress={generate}
          style={styles.generate}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-start",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
  row: { flexDirection: "row", alignItems: "flex-start", gap: space.sm },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  generate: { flexGrow: 1, minHeight: FIELD_HEIGHT },
});
