import { router } from "expo-router";
import pluralize from "pluralize";
import { StyleSheet, View } from "react-native";

import { IconButton } from "../../components/IconButton.js";
import { Label } from "../../components/Label.js";
import { LanguageBadge } from "../../components/Language.js";
import { space } from "../../components/theme.js";
import { LANGUAGES } from "../../generator/index.js";

export function OutputHeader({ fileName, language, classCount }) {
  const note = LANGUAGES[language].target.fileNote?.(fileName);
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-left"
        label="Back"
        onPress={() => router.dismissTo("/")}
      />
      <View style={styles.details}>
        <View style={styles.file}>
          <Label
            role="heading"
            size="title"
            bold
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.name}
          >
            {fileName}
          </Label>
          <LanguageBadge language={language} />
        </View>
        <Label size="small" tone="secondary">
          {pluralize("class", classCount, true)}
        </Label>
        {note && (
          <Label
            size="small"
            tone="secondary"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {note}
          </Label>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 60,
    paddingVertical: space.sm,
    paddingLeft: space.xs,
    paddingRight: space.lg,
  },
  details: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.sm,
  },
  file: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    maxWidth: "100%",
  },
  name: { flexShrink: 1 },
});
