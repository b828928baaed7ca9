import { router } from "expo-router";
import { Pressable, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { languageName } from "../../components/Language.js";
import { SavedRow } from "../../components/SavedList.js";
import { useStores } from "../../state/context.js";

/** @param {{ actions: { label: string, onPress: () => void }[] }} props What the long press offers, for screen readers. */
export function SnippetRow({ snippet, time, actions, isChosen, onLongPress }) {
  const { snippets } = useStores();
  const longPress = Gesture.LongPress().runOnJS(true).onStart(onLongPress);

  async function open() {
    // With a mouse, the end of a long press is also a click on the row.
    if (!isChosen && (await snippets.open(snippet))) router.navigate("/");
  }

  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <View collapsable={false}>
        <Pressable
          role="button"
          aria-label={`${snippet.name}, ${languageName(snippet.language)}, ${time}`}
          accessibilityActions={actions.map(({ label }) => ({
            name: label,
            label,
          }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions
              .find(({ label }) => label === nativeEvent.actionName)
              .onPress()
          }
          onPress={open}
        >
          {({ pressed }) => (
            <SavedRow
              title={snippet.name}
              record={snippet}
              time={time}
              isPressed={pressed}
            />
          )}
        </Pressable>
      </View>
    </GestureDetector>
  );
}
