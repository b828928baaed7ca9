import { useEffect, useRef, useState } from "react";
import { Platform, Pressable, StyleSheet, TextInput, View } from "react-native";

import { Label } from "./Label.js";
import { colors, fonts, radius, space, textSizes } from "./theme.js";

const FOCUS_DELAY_MS = 150;

/** Input props under which the keyboard types exactly what was pressed. */
export const VERBATIM = {
  // On iOS this is also what stops " from turning into curly quotes.
  keyboardType: "ascii-capable",
  autoCapitalize: "none",
  autoComplete: "off",
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
};

/** Input props that match the theme. */
export const THEMED = {
  keyboardAppearance: "dark",
  cursorColor: colors.primary,
  selectionColor: Platform.OS === "ios" ? colors.primary : colors.selection,
  selectionHandleColor: colors.primary,
  placeholderTextColor: colors.muted,
};

/** A one-line input with its label inside and its error beneath. */
export function TextField({
  label,
  error,
  autoFocus,
  onBlur,
  style,
  ...props
}) {
  const input = useRef(null);
  const [isFocused, setFocused] = useState(false);

  // The input's own autoFocus selects no text on iOS, and comes before a dialog's window has focus on Android.
  useEffect(() => {
    if (!autoFocus) return undefined;
    const timer = setTimeout(() => input.current.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [autoFocus]);

  return (
    <View style={[styles.field, style]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => input.current.focus()}
        style={[
          styles.box,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
      >
        <Label aria-hidden size="tiny" tone="secondary">
          {label}
        </Label>
        <TextInput
          ref={input}
          aria-label={label}
          maxFontSizeMultiplier={1.6}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          returnKeyType="done"
          style={styles.input}
          {...THEMED}
          {...props}
        />
      </Pressable>
      {error && (
        <Label role="alert" aria-live="polite" size="small" tone="error">
          {error}
        </Label>
      )}
    </View>
  );
}

/**
 * A field that shows whatever is typed, and passes it on if `errorOf` accepts
 * it. If not, the value from before this edit stands, and not some part of it.
 */
export function CheckedField({ initialValue, errorOf, onAccept, ...props }) {
  const [value, setValue] = useState(initialValue);
  const [settled, settle] = useState(initialValue);
  const usable = (text) => (errorOf(text) ? settled : text);
  function change(text) {
    setValue(text);
    if (usable(text) !== usable(value)) onAccept(usable(text));
  }
  return (
    <TextField
      value={value}
      error={errorOf(value)}
      onChangeText={change}
      onBlur={() => settle(usable(value))}
      {...VERBATIM}
      {...props}
    />
  );
}

export const FIELD_HEIGHT = 52;

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: {
    minHeight: FIELD_HEIGHT,
    justifyContent: "center",
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.selected,
    borderRadius: radius.control,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  input: {
    padding: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: textSizes.body.fontSize,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
