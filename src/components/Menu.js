import { StyleSheet, View } from "react-native";

import { Icon } from "./Icon.js";
import { Label } from "./Label.js";
import { space } from "./theme.js";
import { Touchable } from "./Touchable.js";

/** @param {{ items: { icon: string, label: string, tone?: string, disabled?: boolean, onPress: () => void }[] }} props */
export function Menu({ items }) {
  return (
    <View>
      {items.map(({ icon, label, tone, disabled, onPress }) => (
        <Touchable
          key={label}
          aria-label={label}
          disabled={disabled}
          onPress={onPress}
          style={styles.item}
        >
          <Icon name={icon} tone={tone} />
          <Label tone={tone} style={styles.label}>
            {label}
          </Label>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: "row", gap: space.md, minHeight: 52 },
  label: { flex: 1 },
});
