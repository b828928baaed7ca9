import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "./IconButton.js";
import { Label } from "./Label.js";
import { colors, radius, space } from "./theme.js";

/**
 * A dialog in the middle of the screen, or with `sheet` a panel at its foot. A
 * tap outside closes only a sheet, since a dialog can hold typed text.
 *
 * To go from one to the next, change the props of one Overlay: iOS drops a
 * modal that is presented while another is leaving.
 */
export function Overlay({ title, sheet, onClose, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.scrim,
          sheet && styles.atFoot,
          { paddingTop: insets.top + space.sm },
        ]}
      >
        {sheet && (
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View
          style={[
            styles.panel,
            sheet
              ? [styles.sheet, { paddingBottom: insets.bottom }]
              : styles.dialog,
          ]}
        >
          <View style={styles.heading}>
            <Label
              role="heading"
              size="title"
              bold
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </Label>
            {sheet && <IconButton icon="x" label="Close" onPress={onClose} />}
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            bounces={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.scrim,
  },
  atFoot: { justifyContent: "flex-end" },
  panel: { flexShrink: 1, backgroundColor: colors.surface },
  sheet: {
    width: "100%",
    maxWidth: 560,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
  },
  dialog: { width: "90%", maxWidth: 400, borderRadius: radius.panel },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 52,
    paddingTop: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  title: { flex: 1 },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
});
