import pluralize from "pluralize";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { HistoryRow } from "./HistoryRow.js";
import { Button } from "../../components/Button.js";
import { Confirmation } from "../../components/Confirmation.js";
import { EmptyState } from "../../components/EmptyState.js";
import { Header } from "../../components/Header.js";
import { IconButton } from "../../components/IconButton.js";
import { Menu } from "../../components/Menu.js";
import { Overlay } from "../../components/Overlay.js";
import { SavedList } from "../../components/SavedList.js";
import { Screen } from "../../components/Screen.js";
import { colors, space } from "../../components/theme.js";
import { useStores } from "../../state/context.js";

export function HistoryScreen() {
  const { history } = useStores();
  const { records, unreadable } = useStore(history);
  const [isFiltered, setFiltered] = useState(false);
  const [overlay, setOverlay] = useState(null);
  const bookmarked = records.filter((entry) => entry.isBookmarked);
  const clearable = records.length - bookmarked.length;
  const close = () => setOverlay(null);

  function clear() {
    close();
    history.trim(0);
  }

  return (
    <Screen>
      <Header title="History">
        <IconButton
          icon="more-vertical"
          label="History menu"
          onPress={() => setOverlay("menu")}
          style={styles.menu}
        />
      </Header>
      <Button
        label="Bookmarked"
        icon={isFiltered ? "check" : "bookmark"}
        kind={isFiltered ? "accent" : "plain"}
        role="checkbox"
        aria-checked={isFiltered}
        pill
        onPress={() => setFiltered(!isFiltered)}
        style={[styles.filter, isFiltered && styles.filterOn]}
      />
      <SavedList
        records={isFiltered ? bookmarked : records}
        place="history"
        noun="entry"
        unreadable={unreadable}
        hint="Swipe right to bookmark, left to delete"
        renderRow={(entry, ago) => (
          <HistoryRow entry={entry} time={ago(entry.createdAt)} />
        )}
        empty={
          records.length === 0 ? (
            <EmptyState
              icon="clock"
              message="No history yet — generate a model to see it here."
            />
          ) : (
            <EmptyState
              icon="bookmark"
              message="No bookmarks yet — swipe an entry to the right to keep it."
            />
          )
        }
      />
      {overlay && (
        <Overlay
          title={overlay === "menu" ? "History" : "Clear history?"}
          sheet={overlay === "menu"}
          onClose={close}
        >
          {overlay === "menu" ? (
            <Menu
              items={[
                {
                  icon: "trash-2",
                  label: "Clear all non-bookmarked entries",
                  tone: "error",
                  disabled: clearable === 0,
                  onPress: () => setOverlay("confirm"),
                },
              ]}
            />
          ) : (
            <Confirmation
              message={`This deletes ${pluralize("entry", clearable, true)} for good. Bookmarked entries stay.`}
              action="Clear all"
              onConfirm={clear}
              onCancel={close}
            />
          )}
        </Overlay>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  menu: { marginRight: -space.md },
  filter: {
    alignSelf: "flex-start",
    marginHorizontal: space.lg,
    marginBottom: space.md,
  },
  filterOn: { backgroundColor: colors.raised },
});
