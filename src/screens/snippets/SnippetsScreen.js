import { useState } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { SnippetRow } from "./SnippetRow.js";
import { Confirmation } from "../../components/Confirmation.js";
import { EmptyState } from "../../components/EmptyState.js";
import { Header } from "../../components/Header.js";
import { Menu } from "../../components/Menu.js";
import { NameForm } from "../../components/NameForm.js";
import { Overlay } from "../../components/Overlay.js";
import { SavedList } from "../../components/SavedList.js";
import { Screen } from "../../components/Screen.js";
import { TextField } from "../../components/TextField.js";
import { space } from "../../components/theme.js";
import { useStores } from "../../state/context.js";
import { searchSnippets } from "../../state/snippets.js";

const TITLES = { rename: "Rename snippet", delete: "Delete snippet?" };

export function SnippetsScreen() {
  const { snippets } = useStores();
  const { records, unreadable } = useStore(snippets);
  const [query, setQuery] = useState("");
  const [{ step, chosen }, setOverlay] = useState({});
  const close = () => setOverlay({});

  function duplicate(snippet) {
    close();
    snippets.duplicate(snippet);
  }

  const actionsFor = (snippet) => [
    {
      icon: "edit-2",
      label: "Rename",
      onPress: () => setOverlay({ step: "rename", chosen: snippet }),
    },
    { icon: "copy", label: "Duplicate", onPress: () => duplicate(snippet) },
    {
      icon: "trash-2",
      label: "Delete",
      tone: "error",
      onPress: () => setOverlay({ step: "delete", chosen: snippet }),
    },
  ];

  return (
    <Screen>
      <Header title="Snippets" />
      {records.length > 0 && (
        <TextField
          label="Search"
          placeholder="Snippet name"
          value={query}
          onChangeText={setQuery}
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          returnKeyType="search"
          style={styles.search}
        />
      )}
      <SavedList
        records={searchSnippets(records, query)}
        noun="snippet"
        unreadable={unreadable}
        hint="Long press to rename, duplicate or delete"
        renderRow={(snippet, ago) => (
          <SnippetRow
            snippet={snippet}
            time={
              snippet.lastUsedAt === null
                ? "not used yet"
                : `used ${ago(snippet.lastUsedAt)}`
            }
            actions={actionsFor(snippet)}
            isChosen={snippet === chosen}
            onLongPress={() => setOverlay({ step: "menu", chosen: snippet })}
          />
        )}
        empty={
          records.length === 0 ? (
            <EmptyState
              icon="folder"
              message="No snippets yet — generate a model, then tap Save as snippet on the Output screen."
            />
          ) : (
            <EmptyState
              icon="search"
              message="No snippet has that name. Try fewer letters."
            />
          )
        }
      />
      {step && (
        <Overlay
          title={TITLES[step] ?? chosen.name}
          sheet={step === "menu"}
          onClose={close}
        >
          {step === "menu" && <Menu items={actionsFor(chosen)} />}
          {step === "rename" && (
            <NameForm
              initialName={chosen.name}
              action="Rename"
              onSubmit={(name) => snippets.rename(chosen.id, name)}
              onClose={close}
            />
          )}
          {step === "delete" && (
            <Confirmation
              message={`This deletes “${chosen.name}” for good.`}
              action="Delete"
              onConfirm={() => {
                close();
                snippets.remove(chosen.id);
              }}
              onCancel={close}
            />
          )}
        </Overlay>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg, marginBottom: space.md },
});
