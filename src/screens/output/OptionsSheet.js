import { StyleSheet, Switch, View } from "react-native";
import { useStore } from "zustand";

import { Label } from "../../components/Label.js";
import { Overlay } from "../../components/Overlay.js";
import { CheckedField } from "../../components/TextField.js";
import { colors, opacity, space } from "../../components/theme.js";
import { Touchable } from "../../components/Touchable.js";
import { kotlinPackageError } from "../../generator/index.js";
import { useStores } from "../../state/context.js";

export function OptionsSheet({ onClose }) {
  const { output } = useStores();
  const language = useStore(output, (state) => state.current.language);
  const options = useStore(
    output,
    (state) => state.pendingOptions ?? state.current.options,
  );
  const isKotlin = language === "kotlin";
  const bind = (name) => ({
    value: options[name],
    onChange: (value) => output.changeOptions({ [name]: value }),
  });

  return (
    <Overlay title="Options" sheet onClose={onClose}>
      <Option
        label="Nullable fields"
        caption={`On: where the JSON shows it.\nOff: ${language === "typescript" ? "all fields are required" : "defaults fill the gaps"}.`}
        {...bind("nullable")}
      />
      <Option
        label="Final/readonly fields"
        caption="Off: fields can be changed."
        {...bind("immutable")}
      />
      <CheckedField
        label={
          isKotlin ? "Kotlin package name" : "Kotlin package name (Kotlin only)"
        }
        initialValue={options.kotlinPackage ?? ""}
        errorOf={kotlinPackageError}
        onAccept={(kotlinPackage) => output.changeOptions({ kotlinPackage })}
        readOnly={!isKotlin}
        style={!isKotlin && styles.dimmed}
      />
      <Option
        label="Add part directives"
        caption="Off: it does not build alone."
        onlyFor={language === "freezed" ? undefined : "Freezed"}
        {...bind("freezedParts")}
      />
    </Overlay>
  );
}

// The whole row is the control, since a switch alone is smaller than a thumb.
function Option({ label, caption, onlyFor, value, onChange }) {
  const hint = onlyFor ? `${onlyFor} only` : caption;
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={onlyFor !== undefined}
      onPress={() => onChange(!value)}
      style={styles.option}
    >
      <View style={styles.words}>
        <Label>{label}</Label>
        <Label size="small" tone="secondary">
          {hint}
        </Label>
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          trackColor={{ false: colors.selected, true: colors.primary }}
          thumbColor={colors.text}
          activeThumbColor={colors.text}
          ios_backgroundColor={colors.selected}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: "row", gap: space.lg },
  words: { flex: 1 },
  indicator: { pointerEvents: "none" },
  dimmed: { opacity: opacity.disabled, pointerEvents: "none" },
});
