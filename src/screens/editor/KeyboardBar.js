import { StyleSheet, View } from "react-native";

import { Icon } from "../../components/Icon.js";
import { keepFocus } from "../../components/keep-focus.js";
import { Label } from "../../components/Label.js";
import { colors, radius } from "../../components/theme.js";
import { Touchable } from "../../components/Touchable.js";

const MARKS = ["{", "}", "[", "]", '"', ":", ","];
const WORDS = ["true", "false", "null"];
const TAB = "  ";

export function KeyboardBar({ onInsert, onHide }) {
  const textKey = (label, text = label) => (
    <Key key={label} label={label} onPress={() => onInsert(text)}>
      <Label bold maxFontSizeMultiplier={1.2}>
        {label}
      </Label>
    </Key>
  );
  return (
    <View role="toolbar" style={styles.bar} {...keepFocus}>
      <View style={styles.row}>{MARKS.map((mark) => textKey(mark))}</View>
      <View style={styles.row}>
        {WORDS.map((word) => textKey(word))}
        {textKey("Tab", TAB)}
        <Key label="Hide keyboard" onPress={onHide}>
          <Icon name="chevron-down" />
        </Key>
      </View>
    </View>
  );
}

// The gap between caps belongs to the keys, so that seven still make 44 points each at 320.
function Key({ label, onPress, children }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.key}>
      <View style={styles.cap}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: 2,
    backgroundColor: colors.raised,
  },
  row: { flexDirection: "row", flexGrow: 1, flexBasis: 310 },
  key: { flex: 1, alignItems: "stretch", padding: 2 },
  cap: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.small,
    backgroundColor: colors.selected,
  },
});
