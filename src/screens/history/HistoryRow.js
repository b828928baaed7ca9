import { router } from "expo-router";
import { useRef } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Swipeable, {
  SwipeDirection,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { Icon } from "../../components/Icon.js";
import { Label } from "../../components/Label.js";
import { languageName } from "../../components/Language.js";
import { SavedRow } from "../../components/SavedList.js";
import { colors, space } from "../../components/theme.js";
import { useStores } from "../../state/context.js";

const SWIPE_DISTANCE = 72;

export function HistoryRow({ entry, time }) {
  const { history } = useStores();
  const swipeable = useRef(null);
  // With a mouse, the end of a swipe is also a click on the row.
  const wasSwiped = useRef(false);

  const actions = {
    bookmark: {
      label: entry.isBookmarked ? "Unbookmark" : "Bookmark",
      run: () => history.setBookmarked(entry.id, !entry.isBookmarked),
    },
    delete: { label: "Delete", run: () => history.remove(entry.id) },
  };

  async function open() {
    if (!wasSwiped.current && (await history.open(entry))) router.navigate("/");
  }

  async function finishSwipe(direction) {
    await actions[
      direction === SwipeDirection.RIGHT ? "bookmark" : "delete"
    ].run();
    swipeable.current?.close();
  }

  return (
    <Swipeable
      ref={swipeable}
      leftThreshold={SWIPE_DISTANCE}
      rightThreshold={SWIPE_DISTANCE}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={() => (
        <SwipeHint
          icon="bookmark"
          label={actions.bookmark.label}
          color={colors.yellow}
        />
      )}
      renderRightActions={() => (
        <SwipeHint
          icon="trash-2"
          label={actions.delete.label}
          color={colors.error}
        />
      )}
      onSwipeableOpenStartDrag={() => (wasSwiped.current = true)}
      onSwipeableWillOpen={finishSwipe}
      onSwipeableClose={() => (wasSwiped.current = false)}
    >
      <Pressable
        role="button"
        aria-label={[
          entry.rootName,
          languageName(entry.language),
          entry.isBookmarked && "bookmarked",
          time,
        ]
          .filter(Boolean)
          .join(", ")}
        accessibilityActions={Object.entries(actions).map(
          ([name, { label }]) => ({ name, label }),
        )}
        onAccessibilityAction={({ nativeEvent }) =>
          actions[nativeEvent.actionName].run()
        }

        onPress={open}
      >
        {({ pressed }) => (
          <SavedRow
            title={entry.rootName}
            record={entry}
            time={time}
            isPressed={pressed}
          />
        )}
      </Pressable>
    </Swipeable>
  );
}

function SwipeHint({ icon, label, color }) {
  return (
    <View aria-hidden style={[styles.hint, { backgroundColor: color }]}>
      <Icon name={icon} tone="screen" />
      <Label size="tiny" tone="screen" bold>
        {label}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    width: 112,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
  },
});
