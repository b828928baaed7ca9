// The list and the row that History and Snippets share.

import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { useFocusEffect } from "expo-router";
import pluralize from "pluralize";
import { useCallback, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { Icon } from "./Icon.js";
import { Label } from "./Label.js";
import { LanguageBadge } from "./Language.js";
import { colors, space } from "./theme.js";
import { Toasts } from "./Toasts.js";

const MINUTE_MS = 60000;

/** @param {{ renderRow: (record: object, ago: (time: number) => string) => import("react").ReactNode }} props */
export function SavedList({
  records,
  place,
  noun,
  unreadable,
  hint,
  empty,
  renderRow,
}) {
  const now = useNow();
  const ago = (time) =>
    now - time < MINUTE_MS
      ? "just now"
      : formatDistanceStrict(time, now, {
          addSuffix: true,
          roundingMethod: "floor",
        });

  return (
    <View style={styles.frame}>
      {unreadable > 0 && (
        <Label size="small" tone="error" style={styles.damage}>
          {`${pluralize(noun, unreadable, true)} could not be read. Nothing was deleted.`}
        </Label>
      )}
      <FlatList
        data={records}
        renderItem={({ item }) => renderRow(item, ago)}
        initialNumToRender={8}
        maxToRenderPerBatch={4}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        ListEmptyComponent={empty}
        ListFooterComponent={
          records.length > 0 && (
            <Label size="tiny" tone="muted" centered style={styles.hint}>
              {hint}
            </Label>
          )
        }
      />
      <Toasts place={place} />
    </View>
  );
}

export function SavedRow({ title, record, time, isPressed }) {
  return (
    <View style={[styles.row, isPressed && styles.pressed]}>
      <View style={styles.heading}>
        <View style={styles.identity}>
          <Label bold numberOfLines={2} style={styles.title}>
            {title}
          </Label>
          <LanguageBadge language={record.language} />
          {record.isBookmarked && (
            <Icon name="bookmark" tone="yellow" size={16} />
          )}
        </View>
        <Label size="small" tone="secondary">
          {time}
        </Label>
      </View>
      <Label size="small" tone="secondary" numberOfLines={2}>
        {record.preview}
      </Label>
    </View>
  );
}

function useNow() {
  const [now, setNow] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      const tick = () => setNow(Date.now());
      tick();
      const timer = setInterval(tick, MINUTE_MS);
      return () => clearInterval(timer);
    }, []),
  );
  return now;
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { flexGrow: 1 },
  damage: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.sunken,
  },
  hint: { padding: space.lg },
  row: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.surface,
    userSelect: "none",
  },
  pressed: { backgroundColor: colors.raised },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.sm,
    rowGap: space.xs,
  },
  identity: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    maxWidth: "100%",
  },
  title: { flexShrink: 1, minWidth: 0 },
});
