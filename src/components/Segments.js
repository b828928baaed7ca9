import { StyleSheet, View } from "react-native";

import { Label } from "./Label.js";
import { colors, radius, space } from "./theme.js";
import { Touchable } from "./Touchable.js";

/** One choice among a few. */
export function Segments({
  label,
  values,
  value,
  onChange,
  nameOf = String,
  style,
}) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {values.map((each) => {
        const isChosen = each === value;
        return (
          <Touchable
            key={each}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(each)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            <Label
              size="small"
              bold={isChosen}
              tone={isChosen ? "text" : "secondary"}
            >
              {nameOf(each)}
            </Label>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: 2,
    borderRadius: radius.control,
    backgroundColor: colors.sunken,
  },
  segment: {
    flexGrow: 1,
    paddingHorizontal: space.sm,
    borderRadius: radius.control - 2,
  },
  chosen: { backgroundColor: colors.selected },
});
