import { StyleSheet, View } from "react-native";

import { Label } from "./Label.js";
import { Segments } from "./Segments.js";
import { colors, languageColors, radius, space } from "./theme.js";
import { LANGUAGES } from "../generator/index.js";

export const languageName = (language) => LANGUAGES[language].label;

export function LanguageSelector(props) {
  return (
    <Segments
      values={Object.keys(LANGUAGES)}
      nameOf={languageName}
      {...props}
    />
  );
}

export function LanguageBadge({ language }) {
  return (
    <View style={styles.badge}>
      <Label
        size="tiny"
        style={{ color: languageColors[language] ?? colors.text }}
      >
        {languageName(language)}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.small,
    backgroundColor: colors.raised,
  },
});
