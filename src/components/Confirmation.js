import { StyleSheet, View } from "react-native";

import { Button } from "./Button.js";
import { Label } from "./Label.js";
import { space } from "./theme.js";

/** The foot of a dialog: an optional message, then Cancel and the action. */
export function Confirmation({
  message,
  action,
  kind = "danger",
  disabled,
  onConfirm,
  onCancel,
}) {
  return (
    <>
      {message && <Label tone="secondary">{message}</Label>}
      <View style={styles.buttons}>
        <Button label="Cancel" onPress={onCancel} style={styles.button} />
        <Button
          label={action}
          kind={kind}
          disabled={disabled}
          onPress={onConfirm}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  button: { flexGrow: 1 },
});
