import { Tabs } from "expo-router/js-tabs";
import { StyleSheet, View } from "react-native";

import { colors } from "../../components/theme.js";
import { ToolButton } from "../../components/ToolButton.js";

const TABS = [
  { name: "index", label: "Editor", icon: "code" },
  { name: "history", label: "History", icon: "clock" },
  { name: "snippets", label: "Snippets", icon: "folder" },
  { name: "settings", label: "Settings", icon: "settings" },
];

export function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

function TabBar({ state, navigation, insets }) {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, label, icon }) => {
        const isCurrent = state.routes[state.index].name === name;
        return (
          <ToolButton
            key={name}
            role="tab"
            aria-selected={isCurrent}
            icon={icon}
            iconSize={20}
            label={label}
            tone={isCurrent ? "primary" : "secondary"}
            onPress={() => navigation.navigate(name)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.screen,
  },
});
