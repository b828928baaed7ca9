import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Button } from "../../components/Button.js";
import { Header } from "../../components/Header.js";
import { Label } from "../../components/Label.js";
import { ToolButton } from "../../components/ToolButton.js";
import { useStores } from "../../state/context.js";

export function EditorTools() {
  const { editor, settings, transfer } = useStores();
  const isEmpty = useStore(editor, (state) => state.json === "");
  return (
    <>
      <Header
        title="Bracewright"
        leading={
          <Label aria-hidden size="title" tone="primary" bold>
            {"{}"}
          </Label>
        }
      >
        <Button label="Paste" icon="clipboard" pill onPress={transfer.paste} />
      </Header>
      <View style={styles.row}>
        <ToolButton
          icon="align-left"
          label="Prettify"
          disabled={isEmpty}
          onPress={() => editor.format(settings.getState().indent)}
        />
        <ToolButton
          icon="minimize-2"
          label="Minify"
          disabled={isEmpty}
          onPress={() => editor.format(0)}
        />
        <ToolButton
          icon="trash-2"
          label="Clear"
          disabled={isEmpty}
          onPress={editor.clear}
        />
        <ToolButton
          icon="file-plus"
          label="Import file"
          onPress={transfer.importFile}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
});
