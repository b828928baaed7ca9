import { Redirect } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { OptionsSheet } from "./OptionsSheet.js";
import { OutputHeader } from "./OutputHeader.js";
import { Busy } from "../../components/Busy.js";
import { Button } from "../../components/Button.js";
import { CodeView } from "../../components/code/CodeView.js";
import { NameForm } from "../../components/NameForm.js";
import { Overlay } from "../../components/Overlay.js";
import { Screen } from "../../components/Screen.js";
import { colors, space } from "../../components/theme.js";
import { Toasts } from "../../components/Toasts.js";
import { ToolButton } from "../../components/ToolButton.js";
import { LANGUAGES } from "../../generator/index.js";
import { useStores } from "../../state/context.js";

/** Only a freak key makes a longer line. */
const ROW_LENGTH = 200;

export function OutputScreen() {
  const { output, snippets, transfer } = useStores();
  const current = useStore(output, (state) => state.current);
  const isPrinting = useStore(output, (state) => state.pendingOptions !== null);
  const [overlay, setOverlay] = useState(null);
  const { bottom } = useSafeAreaInsets();
  if (!current) return <Redirect href="/" />;

  const { code, fileName, language, classCount, rootName } = current;
  const close = () => setOverlay(null);
  return (
    <Screen>
      <OutputHeader
        fileName={fileName}
        language={language}
        classCount={classCount}
      />
      <View style={styles.code}>
        <CodeView
          label="Generated code"
          text={code}
          rowLength={ROW_LENGTH}
          keywords={LANGUAGES[language].target.keywords}
        />
        <Busy active={isPrinting} />
        <Toasts place="output" />
      </View>
      <View
        style={[styles.actions, { paddingBottom: Math.max(bottom, space.lg) }]}
      >
        <View style={[styles.half, styles.tools]}>
          <ToolButton
            icon="share"
            label="Share file"
            onPress={() => transfer.share(fileName, code)}
          />
          <ToolButton
            icon="save"
            label="Save as snippet"
            onPress={() => setOverlay("save")}
          />
          <ToolButton
            icon="sliders"
            label="Options"
            onPress={() => setOverlay("options")}
          />
        </View>
        <Button
          label="Copy"
          icon="copy"
          kind="primary"
          onPress={() => transfer.copy(code)}
          style={[styles.half, styles.copy]}
        />
      </View>

      {overlay === "options" && <OptionsSheet onClose={close} />}
      {overlay === "save" && (
        <Overlay title="Save snippet" onClose={close}>
          <NameForm
            initialName={rootName}
            action="Save"
            onSubmit={(name) => snippets.save(name, current)}
            onClose={close}
          />
        </Overlay>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    flex: 1,
    borderTopWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.surface,
  },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
  },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
  tools: { flexDirection: "row" },
  copy: { minHeight: 52 },
});
