import { ScrollView, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { FontSizeStepper } from "./FontSizeStepper.js";
import { HistoryLimit } from "./HistoryLimit.js";
import { Header } from "../../components/Header.js";
import { Label } from "../../components/Label.js";
import { LanguageSelector } from "../../components/Language.js";
import { Screen } from "../../components/Screen.js";
import { Segments } from "../../components/Segments.js";
import { CheckedField } from "../../components/TextField.js";
import { space } from "../../components/theme.js";
import { Toasts } from "../../components/Toasts.js";
import { rootNameError } from "../../generator/index.js";
import { useStores } from "../../state/context.js";
import { INDENTS } from "../../storage/format.js";

export function SettingsScreen() {
  const { settings } = useStores();
  const values = useStore(settings);
  const bind = (name) => ({
    value: values[name],
    onChange: (value) => settings.update({ [name]: value }),
  });

  return (
    <Screen>
      <Header title="Settings" />
      <View style={styles.body}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          indicatorStyle="white"
          contentContainerStyle={styles.content}
        >
          <Section title="Default language">
            <LanguageSelector
              label="Default language"
              {...bind("defaultLanguage")}
            />
          </Section>
          <CheckedField
            label="Default root name"
            initialValue={values.defaultRootName}
            errorOf={rootNameError}
            onAccept={(defaultRootName) => settings.update({ defaultRootName })}
          />
          <Section title="Indentation">
            <Segments
              label="Indentation"
              values={INDENTS}
              nameOf={(width) => `${width} spaces`}
              {...bind("indent")}
            />
          </Section>
          <Section title="Font size">
            <FontSizeStepper {...bind("fontSize")} />
          </Section>
          <Section title="History limit">
            <HistoryLimit />
          </Section>
          <Section title="About & privacy">
            <Label size="small" tone="secondary">
              Everything stays on this device. Bracewright reads your JSON and
              writes your code here, and it works in airplane mode. It has no
              account, collects no data and makes no network request.
            </Label>
            <Label size="small" tone="secondary">
              History and snippets are not backed up, so removing the app
              removes them too.
            </Label>
          </Section>
        </ScrollView>
        <Toasts />
      </View>
    </Screen>
  );
}

function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <Label role="heading" bold>
        {title}
      </Label>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { gap: space.xl, padding: space.lg, paddingTop: space.sm },
  section: { gap: space.sm },
});
