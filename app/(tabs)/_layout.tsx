import { type MaterialTopTabBarProps, TopTabs } from "expo-router/js-top-tabs";

import { TAB_NAMES, TabBar } from "@/components/tab-bar/TabBar";

export default function TabsLayout() {
  return (
    <TopTabs
      screenOptions={{ lazy: true }}
      tabBar={({ state, navigation }: MaterialTopTabBarProps) => (
        <TabBar selectedIndex={state.index} onSelect={(name) => navigation.navigate(name)} />
      )}
    >
      {TAB_NAMES.map((name) => (
        <TopTabs.Screen key={name} name={name} />
      ))}
    </TopTabs>
  );
}
