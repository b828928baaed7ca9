import { useRef, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { EditorTools } from "./EditorTools.js";
import { GeneratePanel } from "./GeneratePanel.js";
import { JsonPane } from "./JsonPane.js";
import { KeyboardBar } from "./KeyboardBar.js";
import { StatusStrip } from "./StatusStrip.js";
import { Screen } from "../../components/Screen.js";

/** On a shorter screen the tools and a keyboard would leave no room for the text. */
const ROOM_FOR_TOOLS = 700;

export function EditorScreen() {
  const pane = useRef(null);
  const [isFocused, setFocused] = useState(false);
  const isTyping = useKeyboardState((state) => state.isVisible) && isFocused;
  const isShort = useWindowDimensions().height < ROOM_FOR_TOOLS;

  return (
    <Screen>
      {!(isTyping && isShort) && <EditorTools />}
      <JsonPane ref={pane} isFocused={isFocused} onFocusChange={setFocused} />
      <StatusStrip onPressError={(offset) => pane.current.focusAt(offset)} />
      {isFocused && (
        <KeyboardBar
          onInsert={(text) => pane.current.insert(text)}
          onHide={() => pane.current.blur()}
        />
      )}
      {!isTyping && <GeneratePanel />}
    </Screen>
  );
}
